export { WorkListScreen as default } from '../components/work/WorkListScreen';
