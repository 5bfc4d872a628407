import {formatPace, formatRaceTime} from '@running-q/contract';
import type {
  ApplicationReview,
  GradedAchievement,
} from '@running-q/contract/admin';
import Icon from '../components/Icon';
import Medal from '../components/Medal';
import Section from '../components/Section';
import Table, {type Column} from '../components/Table';
import Race from './Race';

const COLUMNS: Column<GradedAchievement>[] = [
  {
    heading: 'Race',
    kind: 'wide',
    cell: achievement => <Race achievement={achievement} />,
  },
  {
    heading: 'Time',
    kind: 'figure',
    cell: ({timeSec}) => <strong>{formatRaceTime(timeSec)}</strong>,
  },
  {
    heading: 'Pace',
    kind: 'figure',
    cell: ({timeSec, event}) => formatPace(timeSec, event) ?? '–',
  },
  {
    heading: 'Age grade',
    kind: 'figure',
    cell: ({gradePercent, underStandard}) => (
      <>
        <p>
          {gradePercent === null ? (
            '–'
          ) : (
            <strong>{gradePercent.toFixed(2)}%</strong>
          )}
        </p>
        {underStandard && <span className="tag caution">Second look</span>}
      </>
    ),
  },
];

const Achievements = ({
  review: {achievements, suggestedRank},
}: {
  review: ApplicationReview;
}) => (
  <Section
    title="Achievements"
    aside={
      <p className="row muted">
        {suggestedRank ? 'Suggested rank' : 'No rank suggested'}
        <Medal rank={suggestedRank} />
      </p>
    }>
    {achievements.some(({underStandard}) => underStandard) && (
      <p className="note caution">
        <Icon name="exclamation-triangle" /> A time here beats the world
        standard. Check it against the official result.
      </p>
    )}
    <Table label="Achievements" columns={COLUMNS} rows={achievements} />
    <small className="muted">
      The suggestion follows the best grade and is only advice. A grade needs a
      division and a standard distance. Road standards and age factors are from
      Alan Jones’s 2025 age-grade tables (CC0).
    </small>
  </Section>
);

export default Achievements;
