import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/services/context';
import { type ListType, type RecordView, useRecord } from '@/sync';

export interface EditedRecord<Type extends ListType> {
  /** The route's `id`, or a new id that stays the same for as long as the editor is open. */
  id: string;
  /** The record when the editor opened, so that a sync never replaces typed text. Null if new. */
  initialRecord: RecordView<Type> | null;
  /** The record as it is now. */
  record: RecordView<Type> | null;
  /** The route names a record that did not exist when the editor opened. */
  isMissing: boolean;
}

/** The record of an editor at `…/edit?id=`. */
export function useEditedRecord<Type extends ListType>(type: Type): EditedRecord<Type> {
  const { cryptography } = useServices();
  const params = useLocalSearchParams<{ id?: string }>();
  const [id] = useState(() => params.id ?? cryptography.createUuid());
  const record = useRecord(type, id);
  const [initialRecord] = useState(record);
  return { id, initialRecord, record, isMissing: params.id !== undefined && !initialRecord };
}
