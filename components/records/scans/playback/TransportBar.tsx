import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {
  PLAYBACK_SPEEDS,
  type ScanPlayer,
} from '../../../../services/scans/playback/ScanPlayer';
import {
  createThemedStyles,
  SPACING,
  TOUCH_TARGET,
} from '../../../../stylesheets';
import {RoundButton} from '../../../generic/buttons/RoundButton';
import {Touchable} from '../../../generic/buttons/Touchable';
import {AppText} from '../../../generic/display/AppText';
import {Slider} from '../../../generic/forms/Slider';
import {useFormatter} from '../../../generic/hooks/useFormatter';

interface TransportBarProps {
  player: ScanPlayer;
}

function Scrubber({player}: TransportBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const timeMs = useStore(player.store, state => state.ping?.t ?? 0);
  // The value is held during a drag: seeks finish late, and would pull the thumb back.
  const [heldFraction, setHeldFraction] = useState<number | null>(null);
  // The slider works in fractions, because its native value is a 32-bit float.
  const fraction = timeMs / (player.durationMs || 1);
  const elapsed = formatter.formatDuration(timeMs);
  return (
    <>
      <AppText testID="playbackTime" variant="label" style={styles.time}>
        {elapsed}
      </AppText>
      <Slider
        accessibilityLabel={t('playback.position')}
        aria-valuetext={elapsed}
        value={heldFraction ?? fraction}
        onSlidingStart={() => setHeldFraction(fraction)}
        onValueChange={value => player.seekToTime(value * player.durationMs)}
        onSlidingComplete={async value => {
          await player.seekToTime(value * player.durationMs);
          setHeldFraction(null);
        }}
        style={styles.slider}
      />
      <AppText variant="label" color="secondaryText" style={styles.time}>
        {formatter.formatDuration(player.durationMs)}
      </AppText>
    </>
  );
}

export function TransportBar({player}: TransportBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isPlaying = useStore(player.store, state => state.isPlaying);
  const speed = useStore(player.store, state => state.speed);
  const nextSpeed =
    PLAYBACK_SPEEDS[
      (PLAYBACK_SPEEDS.indexOf(speed) + 1) % PLAYBACK_SPEEDS.length
    ];
  return (
    <View style={styles.bar}>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        color="onAccent"
        accessibilityLabel={t(isPlaying ? 'playback.pause' : 'playback.play')}
        onPress={() => (isPlaying ? player.pause() : player.play())}
        style={styles.playButton}
      />
      <Scrubber player={player} />
      <Touchable
        accessibilityLabel={t('playback.speed', {speed})}
        onPress={() => player.setSpeed(nextSpeed)}
        style={styles.speedButton}>
        <AppText variant="strong" color="accent" maxFontSizeMultiplier={1.2}>
          {t('playback.speedValue', {speed})}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  playButton: {backgroundColor: colors.accent},
  slider: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
  speedButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
}));
