import { useState, type ReactElement } from 'react';
import { selectApplication } from '../../store/application';
import { useAppSelector } from '../../store/hooks';
import { ApplicationStatusView } from './ApplicationStatusView';
import { JoinForm } from './JoinForm';

/** The form, or the status of the application that this phone has made. */
export function JoinScreen(): ReactElement {
  const application = useAppSelector(selectApplication);
  // The stored receipt is kept until a new application replaces it.
  const [dismissedReceipt, setDismissedReceipt] = useState<string>();
  return application && application.receipt !== dismissedReceipt ? (
    <ApplicationStatusView
      application={application}
      onApplyAgain={() => setDismissedReceipt(application.receipt)}
    />
  ) : (
    <JoinForm />
  );
}
