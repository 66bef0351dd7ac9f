export { BarChart } from './BarChart';
export { DataTable, type Column } from './DataTable';
export { MetricCard } from './MetricCard';
export { SplitView } from './SplitView';
