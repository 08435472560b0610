import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useIsCompact } from '../../../components/use-is-compact';
import { colors, radii } from '../../../theme/tokens';
import { SCENE_HEIGHT, SCENE_WIDTH, type CaptureScene } from '../domain/capture-scenes';
import { CarDrawing } from './car-drawing';

const VIEWFINDER_PATH =
  'M5 15V9q0-4 4-4h6M135 15V9q0-4-4-4h-6M5 65v6q0 4 4 4h6M135 65v6q0 4-4 4h-6';
const SCRATCH_PATH = 'M-11 1l9-3 5 2 8-3M-6 5l11-2';
const CRACK_PATH = 'M0 0l-9-4M0 0l3-8M0 0l10-1M0 0l5 7M0 0l-6 6';

export type Shot = 'wide' | 'closeUp';

interface SceneProps {
  readonly scene: CaptureScene;
}

function WideShot({ scene }: SceneProps): ReactElement {
  return (
    <>
      <G transform="translate(7 3) scale(0.9)">
        <CarDrawing scene={scene} panelColor={colors.primary} strokeWidth={1.5} />
      </G>
      <Path
        d={VIEWFINDER_PATH}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </>
  );
}

/** The panel is skewed, as it looks from one side, behind the outline of a phone. */
function CloseUpShot({ scene }: SceneProps): ReactElement {
  const [focusX, focusY] = scene.focus;
  return (
    <G transform={`translate(${SCENE_WIDTH / 2} ${SCENE_HEIGHT / 2})`} fill="none">
      <G transform="skewY(-14)">
        <G transform={`scale(2.2 2.6) translate(${-focusX} ${-focusY})`} opacity={0.6}>
          <CarDrawing scene={scene} panelColor={colors.accent} strokeWidth={0.55} />
        </G>
        <Path
          d={scene.surface === 'glass' ? CRACK_PATH : SCRATCH_PATH}
          stroke={colors.warning}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Rect x={-21} y={-33} width={42} height={66} rx={7} stroke={colors.surface} strokeWidth={7} />
      <Rect
        x={-21}
        y={-33}
        width={42}
        height={66}
        rx={7}
        stroke={colors.surfaceDark}
        strokeWidth={3.5}
      />
      <Rect x={-6} y={-33} width={12} height={5} rx={2.5} fill={colors.surfaceDark} />
    </G>
  );
}

export function CaptureIllustration({
  scene,
  shot,
}: SceneProps & { readonly shot: Shot }): ReactElement {
  const width = useIsCompact() ? 77 : 100;
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <G
          transform={scene.view === 'left' ? `translate(${SCENE_WIDTH} 0) scale(-1 1)` : undefined}
        >
          {shot === 'wide' ? <WideShot scene={scene} /> : <CloseUpShot scene={scene} />}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
    borderRadius: radii.small,
  },
});
