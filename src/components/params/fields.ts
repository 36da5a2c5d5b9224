import type { ParamValues } from '@swathline/domain/schemas/params';
import { type KeyboardTypeOptions, Platform } from 'react-native';

interface ParamField {
  name: keyof ParamValues;
  label: string;
  unit: string;
  hint: string;
  keyboardType: KeyboardTypeOptions;
}

export const PARAM_FIELDS: ParamField[] = [
  {
    name: 'cutHeightOffsetMm',
    label: 'Cutting height offset',
    unit: 'mm',
    hint: 'Added to every profile. From −10 to +10 mm.',
    // The numeric keypads of iOS have no minus sign.
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
  {
    name: 'edgeOverlapCm',
    label: 'Edge overlap',
    unit: 'cm',
    hint: 'Mown beyond the boundary. From 0 to 30 cm.',
    keyboardType: 'number-pad',
  },
  {
    name: 'corridorWidthM',
    label: 'Corridor width',
    unit: 'm',
    hint: 'For new corridors. From 0.5 to 3.0 m.',
    keyboardType: 'decimal-pad',
  },
];
