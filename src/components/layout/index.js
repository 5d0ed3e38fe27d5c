export { AdminOnly } from './AdminOnly';
export { CenteredLayout } from './CenteredLayout';
export { ContentArea } from './ContentArea';
export { ContentList } from './ContentList';
export { RecordGoneLayout } from './RecordGoneLayout';
export { StackLayout } from './StackLayout';
export { TabLayout } from './TabLayout';
