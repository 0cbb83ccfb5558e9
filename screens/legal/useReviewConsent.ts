import { useAppDispatch } from '../../store/hooks';
import { consentChanged } from '../../store/preferences';

/** Returns a function that shows the consent sheet again. */
export function useReviewConsent(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(consentChanged('undecided'));
}
