import type {Application} from '@running-q/contract';
import {Link} from 'wouter';
import Section from '../components/Section';
import Outcome from './Outcome';
import {resultsInBrief} from './wording';

const EarlierApplications = ({applications}: {applications: Application[]}) =>
  applications.length > 0 && (
    <Section title="Earlier applications">
      <ul className="ruled">
        {applications.map(application => (
          <li key={application.id}>
            <Outcome application={application} />
            <Link href={`/applications/${application.id}`}>
              {resultsInBrief(application)}
            </Link>
          </li>
        ))}
      </ul>
    </Section>
  );

export default EarlierApplications;
