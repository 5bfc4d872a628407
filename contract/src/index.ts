// The route table and the back office's shapes have entry points of their own, which keeps them out of the phone's bundle.
export * from './calls';
export * from './errors';
export * from './limits';
export * from './rules/monthlyKm';
export * from './rules/points';
export * from './rules/raceDate';
export * from './rules/raceTime';
export * from './rules/reading';
export * from './rules/text';
export * from './shapes/accounts';
export {readWith, type Page} from './shapes/fields';
export * from './shapes/notifications';
export * from './shapes/people';
export * from './shapes/points';
export * from './shapes/questions';
export * from './shapes/reports';
export * from './shapes/screening';
export * from './vocabulary';
