export { WorkListPrintScreen as default } from '../../components/print/WorkListPrintScreen';
