import {Redirect, Route, Switch} from 'wouter';
import QueuePage from '../applications/QueuePage';
import ReviewPage from '../applications/ReviewPage';
import AuditPage from '../audit/AuditPage';
import Page from '../components/Page';
import MemberPage from '../members/MemberPage';
import MembersPage from '../members/MembersPage';
import PairsPage from '../pairs/PairsPage';
import ReportsPage from '../reports/ReportsPage';
import Sidebar from './Sidebar';
import './shell.css';

const Shell = () => (
  <div className="shell">
    <Sidebar />
    <main>
      <Switch>
        <Route path="/">
          <Redirect to="/applications" replace />
        </Route>
        <Route path="/applications" component={QueuePage} />
        <Route path="/applications/:id">
          {({id}) => <ReviewPage key={id} id={id} />}
        </Route>
        <Route path="/reports" component={ReportsPage} />
        <Route path="/members" component={MembersPage} />
        <Route path="/members/:id">
          {({id}) => <MemberPage key={id} id={id} />}
        </Route>
        <Route path="/pairs" component={PairsPage} />
        <Route path="/audit" component={AuditPage} />
        <Route>
          <Page title="No such page" summary="Choose a page from the menu." />
        </Route>
      </Switch>
    </main>
  </div>
);

export default Shell;
