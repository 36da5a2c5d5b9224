import { z } from 'zod';
import { idSchema } from '../schemas/primitives';

/** One HTTP call. The server passes it to `app.route`, and the app to `api.request`. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  bodyLimit?: number;
  schema: {
    summary: string;
    params?: z.ZodType<Record<string, string>>;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType };
  };
}

export type EndpointGroup = Record<string, Endpoint>;

type InputPart = 'params' | 'querystring' | 'body';

export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E['schema'] & InputPart]: z.output<E['schema'][Part]>;
};

export type EndpointOutput<E extends Endpoint> = z.output<E['schema']['response'][200]>;

export const idParamsSchema = z.object({ id: idSchema });
