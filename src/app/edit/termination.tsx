import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  type TerminationFormParameters,
  TerminationFormScreen,
} from '../../components/portForms/termination/TerminationFormScreen';

export default function TerminationFormRoute(): ReactElement {
  return <TerminationFormScreen {...useLocalSearchParams<TerminationFormParameters>()} />;
}
