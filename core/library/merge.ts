/** The one rule for two copies of a record, whether they meet in sync or in a late read. */
import { compareText } from '../util/collections';
import type { Deletion, Kind, Library, SyncedRecord } from './records';
import { SCHEMAS, addedFieldsText, hasAddedFields, withAddedFieldsOf } from './schema';

type AnyRecord = SyncedRecord | Deletion;

const changedAt = (record: AnyRecord) =>
  Date.parse('deletedAt' in record ? record.deletedAt : record.updatedAt);

/** A copy that never had added fields loses to any that had, so an older device cannot clear them. */
const addedChangedAt = (record: Partial<SyncedRecord>) =>
  hasAddedFields(record) ? (record.addedFieldsAt ?? 0) : -1;

/** The later change wins. Equal times are settled by content, so that all devices pick the same. */
function later(kind: Kind, ours: AnyRecord, theirs: AnyRecord): AnyRecord {
  const baseText = (record: AnyRecord) => JSON.stringify(SCHEMAS[kind].base.pack(record));
  const baseLead =
    changedAt(theirs) - changedAt(ours) || compareText(baseText(theirs), baseText(ours));
  const addedLead =
    addedChangedAt(theirs) - addedChangedAt(ours) ||
    compareText(addedFieldsText(theirs), addedFieldsText(ours));
  if (baseLead > 0) return addedLead < 0 ? withAddedFieldsOf(ours, theirs) : theirs;
  return addedLead > 0 ? withAddedFieldsOf(theirs, ours) : ours;
}

/** One record for each id, in the order in which the ids first appear. */
export function mergeRecords<K extends Kind>(kind: K, copies: readonly AnyRecord[]): Library[K] {
  const byId = new Map<string, AnyRecord>();
  for (const copy of copies) {
    const known = byId.get(copy.id);
    byId.set(copy.id, known ? later(kind, known, copy) : copy);
  }
  return [...byId.values()] as Library[K];
}
