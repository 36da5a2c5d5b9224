import type { ReactNode } from 'react';
import { G, Line, Rect, Text } from 'react-native-svg';
import type { BaseMap } from '@/adapters/mapView';
import { FONTS } from '@/theme/typography';
import { BAY_LENGTH_M, RUNWAY_ANGLE_DEGREES } from '../airfield/layout';

const IMAGERY = {
  grass: '#52693a',
  mownGrass: '#576f3e',
  runway: '#3b3c41',
  taxiway: '#5e5f64',
  apron: '#85868a',
  building: '#c9cacf',
  marking: '#f4f4f5',
  guideline: '#e0b92e',
  label: '#ffffff',
};
const STANDARD = {
  grass: '#dcedd3',
  mownGrass: '#dcedd3',
  runway: '#b4b8c2',
  taxiway: '#cfd2d9',
  apron: '#e8e9ed',
  building: '#d5d0c7',
  marking: '#ffffff',
  guideline: '#ffffff',
  label: '#52525b',
};

const START_U = -2 * BAY_LENGTH_M;
const BAY_COUNT = 9;
const LENGTH_M = BAY_COUNT * BAY_LENGTH_M;
const BAY_STARTS = Array.from(
  { length: BAY_COUNT + 1 },
  (_, index) => START_U + index * BAY_LENGTH_M,
);

export function getGroundColor(baseMap: BaseMap): string {
  return (baseMap === 'standard' ? STANDARD : IMAGERY).grass;
}

/** The invented airfield in metres. SVG's y axis points down, so y is −v. */
export function Airfield({ baseMap }: { baseMap: BaseMap }): ReactNode {
  const colors = baseMap === 'standard' ? STANDARD : IMAGERY;
  const fullLength = { x1: START_U, x2: START_U + LENGTH_M };
  return (
    <G transform={`rotate(${-RUNWAY_ANGLE_DEGREES})`}>
      <Line {...fullLength} stroke={colors.mownGrass} strokeWidth={900} strokeDasharray="14" />
      <Line {...fullLength} y1={195} y2={195} stroke={colors.apron} strokeWidth={100} />
      <Line
        {...fullLength}
        y1={172}
        y2={172}
        stroke={colors.guideline}
        strokeWidth={64}
        strokeDasharray="0.5 45.5"
      />
      <Line {...fullLength} y1={258} y2={258} stroke={colors.runway} strokeWidth={8} />
      <Line {...fullLength} y1={140} y2={140} stroke={colors.taxiway} strokeWidth={22} />
      {BAY_STARTS.map((u) => (
        <G key={u} transform={`translate(${u} 0)`}>
          <Line y2={140} stroke={colors.taxiway} strokeWidth={20} />
          <Line y2={140} stroke={colors.guideline} strokeWidth={0.5} />
          <Rect x={-160} y={212} width={110} height={30} fill={colors.building} />
        </G>
      ))}
      <Line {...fullLength} y1={140} y2={140} stroke={colors.guideline} strokeWidth={0.5} />
      <Line {...fullLength} stroke={colors.runway} strokeWidth={48} />
      <Rect
        x={START_U}
        y={-21}
        width={LENGTH_M}
        height={42}
        fill="none"
        stroke={colors.marking}
        strokeWidth={0.6}
      />
      <Line {...fullLength} stroke={colors.marking} strokeWidth={1.2} strokeDasharray="16 12" />
      {baseMap !== 'satellite' &&
        BAY_STARTS.map((u) => (
          <G
            key={u}
            transform={`translate(${u + 60} 0)`}
            fill={colors.label}
            fontFamily={FONTS.semibold}
            fontSize={7}
          >
            <Text y={14}>Runway 07/25</Text>
            <Text y={137}>Taxiway A</Text>
          </G>
        ))}
    </G>
  );
}
