import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme/tokens';
import { END_PATHS, SIDE_PATHS, type CaptureScene } from '../domain/capture-scenes';

const SIDE_WHEEL_CENTRES = [34, 108];
const END_WHEEL_OFFSETS = [35, 92];
const LAMP_OFFSETS = [36, 91];

function SideView({ panel }: { readonly panel: ReactElement }): ReactElement {
  return (
    <>
      <Path d={SIDE_PATHS.body} />
      <Path d={SIDE_PATHS.rearWindow + SIDE_PATHS.frontWindow} fill={colors.primaryTint} />
      <Path d={SIDE_PATHS.door} />
      {panel}
      <Path d="M58 43h5" />
      <Rect x={124} y={45} width={6} height={3} rx={1.5} fill={colors.star} stroke="none" />
      {SIDE_WHEEL_CENTRES.map((centreX) => (
        <G key={centreX} stroke="none">
          <Circle cx={centreX} cy={59} r={9.5} fill={colors.surfaceDark} />
          <Circle cx={centreX} cy={59} r={4} fill={colors.primaryTint} />
        </G>
      ))}
    </>
  );
}

interface EndViewProps {
  readonly panel: ReactElement;
  readonly lampColor: string;
}

function EndView({ panel, lampColor }: EndViewProps): ReactElement {
  return (
    <>
      {END_WHEEL_OFFSETS.map((x) => (
        <Rect
          key={x}
          x={x}
          y={60}
          width={13}
          height={12}
          rx={3}
          fill={colors.surfaceDark}
          stroke="none"
        />
      ))}
      <Path d={END_PATHS.leftMirror + END_PATHS.rightMirror} />
      <Path d={END_PATHS.body} />
      <Path d={END_PATHS.window} fill={colors.primaryTint} />
      <Path d={END_PATHS.bumper} />
      <Path d="M58 50h24" />
      {LAMP_OFFSETS.map((x) => (
        <Rect
          key={x}
          x={x}
          y={47.5}
          width={13}
          height={4.5}
          rx={2}
          fill={lampColor}
          stroke="none"
        />
      ))}
      {panel}
    </>
  );
}

interface CarDrawingProps {
  readonly scene: CaptureScene;
  readonly panelColor: string;
  readonly strokeWidth: number;
}

/** The car as SVG elements, with the scene's panel filled. Both side views face right. */
export function CarDrawing({ scene, panelColor, strokeWidth }: CarDrawingProps): ReactElement {
  const { view, panelPath } = scene;
  const panel = <Path d={panelPath} fill={panelColor} />;
  return (
    <G
      fill={colors.surface}
      stroke={colors.text}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {view === 'left' || view === 'right' ? (
        <SideView panel={panel} />
      ) : (
        <EndView panel={panel} lampColor={view === 'front' ? colors.star : colors.danger} />
      )}
    </G>
  );
}
