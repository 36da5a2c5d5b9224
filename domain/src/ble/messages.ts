import { z } from 'zod';
import { configurationSchema } from '../schemas/configuration';
import { versionedParamsSchema } from '../schemas/params';
import { emptySchema, idSchema, versionSchema } from '../schemas/primitives';
import { fixSchema, readingSchema } from '../schemas/telemetry';

const writeMethodSchema = z.enum(['writeParams', 'writeMap']);
export type BleWriteMethod = z.infer<typeof writeMethodSchema>;

const readCommandSchema = z.object({
  method: z.enum([
    'readIdentity',
    'readStatus',
    'readParams',
    'readConfiguration',
    'createChallenge',
  ]),
});

/** The robot sends a fix every second, and five a second during a mapping session. */
const startFixesCommandSchema = z.object({
  method: z.literal('startFixes'),
  mappingSessionId: idSchema.nullable(),
});

const writeCommandSchema = z.object({
  method: writeMethodSchema,
  /** JSON text, so that both sides compute `mac` over the same bytes. */
  body: z.string(),
  claimVersion: versionSchema,
  mac: z.string(),
});
export type BleWriteCommand = z.infer<typeof writeCommandSchema>;

const commandSchema = z.union([readCommandSchema, startFixesCommandSchema, writeCommandSchema]);
export type BleCommand = z.infer<typeof commandSchema>;

export const bleRequestSchema = commandSchema.and(z.object({ id: z.int() }));

export const BLE_RESULT_SCHEMAS = {
  readIdentity: z.object({ serial: z.string(), claimVersion: versionSchema }),
  readStatus: readingSchema,
  readParams: versionedParamsSchema,
  readConfiguration: configurationSchema,
  startFixes: emptySchema,
  createChallenge: z.object({ nonce: z.string() }),
  /** The robot's values after the write. They differ from the request in a conflict. */
  writeParams: versionedParamsSchema,
  writeMap: emptySchema,
} satisfies Record<BleCommand['method'], z.ZodType>;

export const bleResponseSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('result'), id: z.int(), result: z.unknown() }),
  z.object({
    type: z.literal('error'),
    id: z.int(),
    code: z.enum(['unauthorized', 'invalidRequest']),
  }),
  z.object({ type: z.literal('fix'), fix: fixSchema }),
]);
export type BleResponse = z.infer<typeof bleResponseSchema>;

export function encodeMessage(message: z.infer<typeof bleRequestSchema> | BleResponse): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(message));
}

export function decodeMessage<Message>(payload: Uint8Array, schema: z.ZodType<Message>): Message {
  return schema.parse(JSON.parse(new TextDecoder().decode(payload)));
}
