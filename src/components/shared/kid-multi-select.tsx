import { useEffect, useRef, type ReactElement } from 'react';

import { listCircleKids } from '../../domain/circles/people';
import { useRows } from '../../hooks/data/use-rows';
import { useDevice } from '../../hooks/device/use-device';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Chip } from './chip';
import { ChipMultiSelect } from './chip-select';

interface KidMultiSelectProps {
  circleId: string;
  label: string;
  hint?: string;
  error?: string;
  values: string[];
  onChange: (kidIds: string[]) => void;
}

/** The circle's kids, and "Add a kid". A kid who is added that way becomes selected. */
export function KidMultiSelect({
  circleId,
  values,
  onChange,
  ...fieldProps
}: KidMultiSelectProps): ReactElement {
  const navigation = useAppNavigation();
  const { idGenerator } = useDevice();
  const rows = useRows();
  const newKidIdRef = useRef<string>(undefined);

  useEffect(() => {
    const newKid = rows.getRow('kids', newKidIdRef.current);
    if (!newKid) return;
    newKidIdRef.current = undefined;
    if (newKid.circleId === circleId) onChange([...values, newKid.id]);
  }, [rows, circleId, values, onChange]);

  function openKidEditor(): void {
    newKidIdRef.current ??= idGenerator.generateId();
    navigation.navigate('KidEditor', { circleId, newKidId: newKidIdRef.current });
  }

  return (
    <ChipMultiSelect
      options={listCircleKids(rows, circleId).map((kid) => ({
        value: kid.id,
        label: kid.name,
        dotColor: kid.color,
      }))}
      values={values}
      onChange={onChange}
      {...fieldProps}
    >
      <Chip role="button" icon="add" label="Add a kid" onPress={openKidEditor} />
    </ChipMultiSelect>
  );
}
