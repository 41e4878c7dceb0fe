import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { DisplayButton } from '@/components/display/DisplayButton';
import { useAnnouncement } from '@/components/hooks/use-announcement';
import type { Size } from '@/components/hooks/use-layout-size';
import { useWindowClass } from '@/components/hooks/use-window-class';
import { useOpenResultDetail } from '@/components/navigation/use-open-result-detail';
import { Entrance } from '@/components/primitives/Entrance';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { Evaluation } from '@/stores/calculator/live-evaluator';
import { useCalculatorStore, useSettingsStore } from '@/stores/hooks';

import type { DisplayMode } from '../use-display-mode';
import { NOTE_HEIGHT, NotePill } from './NotePill';
import { listDisplayNotes, summarizeResult } from './result-summary';
import { ResultLines } from './ResultLines';

export interface ResultOutputProps {
  evaluation: Evaluation;
  size: Size;
  displayMode: DisplayMode;
  /** True when the steps are already on the screen. */
  hasLiveSteps: boolean;
  isSaved: boolean;
}

/** A result with its notes. All of it but a note opens Result Detail. */
export function ResultOutput({ evaluation, size, displayMode, hasLiveSteps, isSaved }: ResultOutputProps) {
  const { result } = evaluation;
  const styles = useThemedStyles(buildStyles);
  const { notation, showSteps } = useSettingsStore((state) => state.settings);
  const isFinished = useCalculatorStore((state) => state.isFinished);
  const openResultDetail = useOpenResultDetail();
  const isFocused = useIsFocused();
  const maxMatrixRowCount = useWindowClass().isCompact ? 3 : 4;
  const summary = useMemo(
    () => summarizeResult(result, { displayMode, notation, maxMatrixRowCount }),
    [result, displayMode, notation, maxMatrixRowCount],
  );
  const notes = listDisplayNotes(result, isFinished);
  const label = `Result: ${summary.primary.speech}`;
  const hasStepsToOpen = showSteps && !hasLiveSteps && result.steps.length > 0;
  const shouldAnnounce = isFocused && (isSaved || !isFinished);
  useAnnouncement(shouldAnnounce ? `${isSaved ? 'Saved. ' : ''}${label}` : null);

  function openDetail() {
    openResultDetail(evaluation);
  }

  return (
    <Entrance>
      <Touchable
        testID="result"
        accessibilityLabel={label}
        aria-valuetext={summary.secondary?.speech}
        accessibilityHint="Opens the details"
        onPress={openDetail}
      >
        <ResultLines
          key={displayMode}
          summary={summary}
          area={size}
          notesHeight={notes.length === 0 ? 0 : NOTE_HEIGHT}
          onPress={openDetail}
        />
      </Touchable>
      <View style={styles.bottomRow}>
        <View style={styles.notes}>{notes.length > 0 && <NotePill notes={notes} />}</View>
        <DisplayButton isPrimary label={hasStepsToOpen ? 'Steps' : 'Details'} onPress={openDetail}>
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={16} color="onDisplayPrimary" />
          </View>
        </DisplayButton>
      </View>
    </Entrance>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    bottomRow: {
      position: 'absolute',
      left: 0,
      right: -5,
      bottom: 6,
      flexDirection: 'row',
      gap: spacing.extraSmall,
      pointerEvents: 'box-none',
    },
    notes: { flex: 1, top: 5, pointerEvents: 'box-none' },
    chevron: { marginRight: -spacing.tiny },
  });
}
