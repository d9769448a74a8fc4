import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { MAX_NOTES_LENGTH } from '@/domain/input-limits';
import { useTranslation } from '@/i18n';

import { CustomerSheet, type CustomerSheetType } from '../details/customer-sheet';
import { useDraftContext, useEditor, useIsLocked } from '../editor-context';
import { type DraftProblem, findIssueProblem, findSaveProblem } from '../model/draft-rules';
import { ConfirmIssueSheet } from './confirm-issue-sheet';
import { useSaveDraft } from './use-draft-submission';

const PROBLEM_MESSAGE_KEYS = {
  noLines: 'editor.confirm.noLines',
  zeroTotal: 'errors.TOTAL_NOT_POSITIVE',
  totalTooLarge: 'errors.TOTAL_TOO_LARGE',
  notesTooLong: 'editor.design.notesTooLong',
} as const;

export function EditorActions(): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const context = useDraftContext();
  const isLocked = useIsLocked();
  const { saveDraft, saveAsNewDraft } = useSaveDraft();
  const [customerSheet, setCustomerSheet] = useState<CustomerSheetType | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isLocked && isConfirming) setIsConfirming(false);

  /** Opens the sheet that fixes `problem`, or else names it. */
  function showProblem(problem: DraftProblem): void {
    if (problem.type === 'customerRequired') setCustomerSheet('picker');
    else if (problem.type === 'addressRequired') setCustomerSheet('address');
    else if (problem.type === 'invalidLine') store.editLine(problem.line.id, problem.line);
    else {
      const message = t(PROBLEM_MESSAGE_KEYS[problem.type], { limit: MAX_NOTES_LENGTH });
      showToast({ message, isError: true });
    }
  }

  function requestSave(): unknown {
    const problem = findSaveProblem(store.getDraft(), context);
    if (problem) return showProblem(problem);
    return isLocked ? saveAsNewDraft() : saveDraft();
  }

  function requestIssue(): void {
    const problem = findIssueProblem(store.getDraft(), context);
    if (problem) showProblem(problem);
    else setIsConfirming(true);
  }

  if (isLocked) return <Button label={t('editor.locked.keep')} onPress={requestSave} />;
  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        className="flex-[2]"
        label={t('editor.saveDraft')}
        onPress={requestSave}
      />
      <Button className="flex-[3]" label={t('editor.issue')} onPress={requestIssue} />
      {customerSheet && (
        <CustomerSheet type={customerSheet} onClose={() => setCustomerSheet(null)} />
      )}
      {isConfirming && <ConfirmIssueSheet onClose={() => setIsConfirming(false)} />}
    </View>
  );
}
