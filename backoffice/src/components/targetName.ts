import type {AuditEntry} from '@running-q/contract/admin';

const TARGET_LABELS = {
  application: 'Application',
  question: 'Question',
  answer: 'Answer',
  user: 'Member',
};

/** "Question 12": the same name in the reports and in the audit log. */
export const targetName = ({
  targetType,
  targetId,
}: Pick<AuditEntry, 'targetType' | 'targetId'>) =>
  `${TARGET_LABELS[targetType]} ${targetId}`;
