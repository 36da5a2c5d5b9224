import type { User } from '@swathline/domain/schemas/accounts';
import { type Context, createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Adapters } from '@/adapters/adapters';
import type { AppServices } from '@/store/appServices';
import type { Preferences } from '@/store/preferences';
import type { UserServices } from '@/store/userServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const SignedInContext = createContext<{ user: User; services: UserServices } | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (!value) throw new Error(`${contextName} has no provider`);
  return value;
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useAdapters(): Adapters {
  return useAppServices().adapters;
}

export function usePreferences(): Preferences {
  return useStore(useAppServices().preferences);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useAppServices();
  return (changes) => void preferences.updateState((state) => ({ ...state, ...changes }));
}

export function useServices(): UserServices {
  return useRequiredContext(SignedInContext, 'SignedInContext').services;
}

export function useUser(): User {
  return useRequiredContext(SignedInContext, 'SignedInContext').user;
}
