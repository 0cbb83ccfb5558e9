import { createDraft, type LabelDraft } from '../../../domain/labels/draft';
import { useAppSelector } from '../../../store/hooks';
import { selectLabelDraft } from '../../../store/labels';

/** Supplies the current paper and layout to a reprint or a test label. */
export function useSavedDraft(): LabelDraft {
  return useAppSelector(selectLabelDraft) ?? createDraft('');
}
