import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdmissionScan } from '@skaftin/domain/admissions';
import { formatCount } from '@skaftin/domain/money';
import { ScanEntryControls } from '@/src/components/admissions/ScanEntryControls';
import { Verdict } from '@/src/components/admissions/Verdict';
import { CodeScanner } from '@/src/components/camera/CodeScanner';
import { StudentNumberSheet } from '@/src/components/cards/StudentNumberSheet';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { MEAL_LABELS } from '@/src/components/meals/mealLabels';
import { useAdmissionOutcome } from '@/src/hooks/admissions/useAdmissionOutcome';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useResidences } from '@/src/hooks/campus/useCampusLists';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useCodeScanner } from '@/src/hooks/useCodeScanner';
import { useKeepAwake } from '@/src/hooks/useDisplay';
import type { StackScreenProps } from '../navigation/stack';

export function ScanEntryScreen({ navigation, route }: StackScreenProps<'ScanEntry'>) {
  const { residenceId, meal } = route.params;
  const { timezone, isCardAdmissionEnabled } = useCampus().settings;
  const residences = useResidences().data ?? [];
  const isOnline = useIsOnline();
  const admission = useAdmissionOutcome(residenceId, meal);
  const { submission, outcome, admissionCount } = admission;
  const [isCardModeSelected, setIsCardModeSelected] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isCardMode = isCardAdmissionEnabled && isCardModeSelected;
  const method = isCardMode ? 'card' : 'qr';
  const scanner = useCodeScanner({
    onScan: (text) => submitScan({ method, text }),
    isPaused: submission.isRunning || admission.hasVerdict || isTyping,
  });
  useKeepAwake();

  const countText =
    admissionCount === undefined
      ? MEAL_LABELS[meal]
      : `${MEAL_LABELS[meal]} · ${formatCount(admissionCount)} admitted`;

  async function submitScan(scan: AdmissionScan) {
    const result = await submission.run(scan);
    if (!result.isSuccess) return;
    // The sheet would cover the verdict.
    setIsTyping(false);
    // Most students show an entry code, so card mode ends with the admission.
    if (scan.method !== 'qr' && result.value === 'admitted') setIsCardModeSelected(false);
  }

  function handleTypeNumber() {
    submission.clearError();
    setIsTyping(true);
  }

  return (
    <>
      <View aria-hidden={outcome !== null} style={styles.fill}>
        <CodeScanner
          scanner={scanner}
          codeKind={method}
          title="Scan entry"
          hint={isCardMode ? "Scan the student card's barcode" : "Scan the student's entry code"}
          isBusy={submission.isRunning}
          onClose={navigation.goBack}
          banner={!isOnline && <OfflineBanner />}
          footer={
            <ScanEntryControls
              countText={countText}
              residenceName={residences.find(({ id }) => id === residenceId)?.name}
              isMuted={admission.isMuted}
              isCardAdmissionEnabled={isCardAdmissionEnabled}
              isCardMode={isCardMode}
              onToggleMute={admission.toggleMute}
              onCardModeChange={setIsCardModeSelected}
              onTypeNumber={handleTypeNumber}
            />
          }
        />
      </View>
      {outcome && (
        <Verdict
          outcome={outcome}
          context={{ meal, residences, timezone }}
          countText={countText}
          isRetrying={submission.isRunning}
          onRetry={submitScan}
          onDismiss={admission.dismissOutcome}
        />
      )}
      <StudentNumberSheet
        isVisible={isTyping}
        submitLabel="Admit student"
        isLoading={submission.isRunning}
        errorMessage={submission.errorMessage}
        onEdit={submission.clearError}
        onSubmit={(text) => submitScan({ method: 'studentNumber', text })}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
