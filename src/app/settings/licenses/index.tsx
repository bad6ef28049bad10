export { LicenseListScreen as default } from '../../../components/settings/LicenseScreens';
