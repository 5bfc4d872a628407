import type {Notification} from '@notifee/react-native';
import {signals, tapNotification} from '../standIns/device';

const SHOWN_MS = 8000;

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) => Object.assign(document.createElement(tag), properties);

const removeBanner = (id: string) =>
  document.getElementById(`banner-${id}`)?.remove();

const showBanner = (notification: Notification) => {
  const banner = element('button', {
    id: `banner-${notification.id}`,
    className: 'banner',
    onclick: () => tapNotification(notification),
  });
  banner.append(
    element('strong', {textContent: notification.title}),
    element('span', {textContent: notification.body}),
  );
  // As on a phone, a new banner takes the place of the last.
  document.getElementById('banners')?.replaceChildren(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
};

export const showBanners = () => {
  signals.displayed.listen(showBanner);
  signals.dismissed.listen(removeBanner);
};
