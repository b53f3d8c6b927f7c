import type { ReactElement } from 'react';
import type { TimelineItem } from '../../../jobs/timeline';
import type { AgentJob, AgentStep } from '../../../jobs/types';
import { ApprovalCard } from './ApprovalCard';
import { CallCard } from './CallCard';
import { MarkdownMessage } from './MarkdownMessage';
import { QuestionCard } from './QuestionCard';
import { Thought } from './Thought';
import { UserBubble } from './UserBubble';

interface TimelineRowProps {
  item: TimelineItem;
  job: AgentJob;
  lastScreenshot: AgentStep | undefined;
  isExpanded: boolean;
  onToggle: () => void;
}

export function TimelineRow({
  item,
  job,
  lastScreenshot,
  ...expansion
}: TimelineRowProps): ReactElement {
  switch (item.type) {
    case 'thought':
      return <Thought text={item.text} {...expansion} />;
    case 'message':
      return <MarkdownMessage text={item.text} />;
    case 'followUp':
      return <UserBubble text={item.text} />;
  }
  const { action, seq } = item;
  const isWaiting = job.prompt?.seq === seq;
  if (action?.tool === 'ask_user' && action.text !== '') {
    return <QuestionCard question={action.text} isWaiting={isWaiting} />;
  }
  if (action && isWaiting) {
    return (
      <ApprovalCard key={seq} action={action} lastScreenshot={lastScreenshot} />
    );
  }
  return <CallCard call={item} job={job} {...expansion} />;
}
