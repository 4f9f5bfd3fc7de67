import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
} as const;

export type IconTone = keyof typeof TONES;

interface IconTileProps {
  name: IconName;
  tone?: IconTone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone = 'primary', size = 40, isRound }: IconTileProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} color={foreground} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
