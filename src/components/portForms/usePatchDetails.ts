import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from '../../store/model/numbers';
import { METRES_PER_UNIT, type Settings } from '../../store/model/settings';
import { useInventoryState, useInventoryStore } from '../../store/state/hooks';

type PatchDetails = NonNullable<Settings['lastPatchDetails']>;

/** The form values of `PatchDetails`. `lengthM` is text in the user's unit. */
export type PatchDetailValues = Record<keyof PatchDetails, string>;

interface PatchDetailsInput {
  readonly defaultValues: PatchDetailValues;
  readonly parseDetails: (values: PatchDetailValues) => PatchDetails;
  /** Stores the defaults of the next patch cable. */
  readonly rememberDetails: (values: PatchDetailValues, farPanelId: string | undefined) => void;
}

/** Converts cable type, length and colour for a form. Without `details` it uses the last saved. */
export function usePatchDetails(details?: PatchDetails): PatchDetailsInput {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const [initialDetails] = useState(
    () => details ?? store.state.getState().settings.lastPatchDetails ?? {},
  );
  const metresPerUnit = useInventoryState(({ settings }) => METRES_PER_UNIT[settings.lengthUnit]);
  const defaultValues = {
    cableType: initialDetails.cableType ?? '',
    colour: initialDetails.colour ?? '',
    lengthM: initialDetails.lengthM
      ? t('common.number', {
          value: Math.round((initialDetails.lengthM / metresPerUnit) * 100) / 100,
        })
      : '',
  };

  function parseLength(text: string): number | undefined {
    // The default text is rounded, so converting it back would alter an unedited length.
    if (text === defaultValues.lengthM) return initialDetails.lengthM;
    return text.trim() === '' ? undefined : parseDecimal(text) * metresPerUnit;
  }

  function parseDetails({ cableType, lengthM, colour }: PatchDetailValues): PatchDetails {
    return { cableType, colour, lengthM: parseLength(lengthM) };
  }

  function rememberDetails(values: PatchDetailValues, farPanelId: string | undefined): void {
    const panelSetting = farPanelId ? { lastPatchPanelId: farPanelId } : {};
    // The cable is already saved, so a failure here must not read "Could not save".
    store
      .rememberSettings({ ...panelSetting, lastPatchDetails: parseDetails(values) })
      .catch(console.warn);
  }

  return { defaultValues, parseDetails, rememberDetails };
}
