import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LicenseTextScreen } from '../../../components/settings/LicenseScreens';

export default function LicenseTextRoute(): ReactElement {
  const { packageIndex } = useLocalSearchParams<{ packageIndex: string }>();
  return <LicenseTextScreen packageIndex={Number(packageIndex)} />;
}
