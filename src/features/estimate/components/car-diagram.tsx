import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/app-text';
import { colors, opacities, radii } from '../../../theme/tokens';
import {
  CAR_PANELS,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  PANEL_IDS,
  type CarPanel,
  type PanelId,
} from '../domain/car-panels';

const SIDES = ['left', 'right', 'rear', 'front'] as const;
const WHEEL_POSITIONS = [
  [54, 18],
  [54, 136],
  [226, 18],
  [226, 136],
] as const;

const HEADLAMPS_PATH = 'M287 42c7 3 12 9 15 18M287 126c7-3 12-9 15-18';

function getPanelFill(panel: CarPanel, isSelected: boolean): string {
  if (isSelected) {
    return colors.primary;
  }
  const isGlass = panel.area === 'windscreen' || panel.area === 'rear_window';
  return isGlass ? colors.primaryTint : colors.surface;
}

function getTargetStyle({ target: [x, y, width, height] }: CarPanel): ViewStyle {
  return {
    left: `${(x / DIAGRAM_WIDTH) * 100}%`,
    top: `${(y / DIAGRAM_HEIGHT) * 100}%`,
    width: `${(width / DIAGRAM_WIDTH) * 100}%`,
    height: `${(height / DIAGRAM_HEIGHT) * 100}%`,
  };
}

interface CarDiagramProps {
  readonly selectedPanelIds: readonly PanelId[];
  readonly onPanelPress: (panelId: PanelId) => void;
}

export function CarDiagram({ selectedPanelIds, onPanelPress }: CarDiagramProps): ReactElement {
  const { t } = useTranslation('estimate');
  return (
    <View style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        {WHEEL_POSITIONS.map(([x, y]) => (
          <Rect key={`${x} ${y}`} x={x} y={y} width={40} height={14} rx={5} fill={colors.text} />
        ))}
        {PANEL_IDS.map((panelId) => {
          const isSelected = selectedPanelIds.includes(panelId);
          return (
            <Path
              key={panelId}
              d={CAR_PANELS[panelId].path}
              fill={getPanelFill(CAR_PANELS[panelId], isSelected)}
              stroke={isSelected ? colors.primary : colors.borderStrong}
              strokeWidth={1.4}
              strokeLinejoin="round"
            />
          );
        })}
        <Path
          d={HEADLAMPS_PATH}
          fill="none"
          stroke={colors.star}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View aria-hidden style={styles.sides}>
        {SIDES.map((side) => (
          <AppText
            key={side}
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={[styles.side, styles[side]]}
          >
            {t(`damages.sides.${side}`)}
          </AppText>
        ))}
      </View>
      {PANEL_IDS.map((panelId) => (
        <Pressable
          key={panelId}
          role="button"
          aria-label={t(`damages.panels.${panelId}`)}
          onPress={() => onPanelPress(panelId)}
          style={({ pressed }) => [
            styles.target,
            getTargetStyle(CAR_PANELS[panelId]),
            pressed && styles.pressed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT },
  sides: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  side: { position: 'absolute' },
  left: { top: -2, alignSelf: 'center' },
  right: { bottom: -2, alignSelf: 'center' },
  rear: { bottom: -2, left: 0 },
  front: { bottom: -2, right: 0 },
  target: { position: 'absolute', borderRadius: radii.field },
  pressed: { backgroundColor: colors.accent, opacity: opacities.pressed },
});
