import {Link, useLocation} from 'wouter';
import Brand from '../components/Brand';
import Icon from '../components/Icon';
import {useAdministrator} from '../signIn/AdministratorsOnly';
import {signOut} from '../signIn/requests';
import ShortcutSwitch from './ShortcutSwitch';

const MENU = [
  {href: '/applications', label: 'Applications', icon: 'id-card'},
  {href: '/reports', label: 'Reports', icon: 'flag'},
  {href: '/members', label: 'Members', icon: 'users'},
  {href: '/pairs', label: 'Pairs', icon: 'exchange-alt'},
  {href: '/audit', label: 'Audit log', icon: 'history'},
] as const;

const Sidebar = () => {
  const [path] = useLocation();
  const {email} = useAdministrator();
  return (
    <header className="sidebar">
      <Brand />
      <nav aria-label="Menu">
        {MENU.map(({href, label, icon}) => (
          <Link
            key={href}
            href={href}
            aria-current={path.startsWith(href) && 'page'}>
            <Icon name={icon} />
            {label}
          </Link>
        ))}
      </nav>
      <div className="account">
        <ShortcutSwitch />
        <p className="one-line">{email}</p>
        <button className="button" onClick={signOut}>
          Sign out
        </button>
      </div>
    </header>
  );
};

export default Sidebar;
