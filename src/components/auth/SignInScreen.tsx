import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { Column } from '../ui/Layout';
import { ScreenBody, ScreenFrame } from '../ui/Screen';
import { Text } from '../ui/Text';
import { BrandMark } from './BrandMark';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <ScreenFrame>
      <ScreenBody>
        <Column gap="md" style={styles.brand}>
          <BrandMark />
          <Text variant="title" role="heading">
            Swathline
          </Text>
          <Text tone="neutral" align="center">
            Supervise robotic mowers at airports and other regulated sites.
          </Text>
        </Column>
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
          />
        )}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
  },
});
