import { isTimestamp, respellTimestamp, toTimestamp } from '../constants/dates';
import { TEXT } from '../constants/text';

/** In UTF-16 units, as a text input's maxLength counts. */
export const FIELD_LIMITS = {
  name: 50,
  phone: 20,
  contact: 100,
  consultation: 5000,
  comment: 2000,
};

/** The fields that the owner types. */
export const FIELDS = Object.keys(FIELD_LIMITS);

/** An object with `valueOf(field)` for each typed field. */
export const mapFields = valueOf =>
  Object.fromEntries(FIELDS.map(field => [field, valueOf(field)]));

/** What is stored for what was typed. */
export const tidyDraft = draft =>
  mapFields(field => draft[field].trim().normalize('NFC'));

function findFault(field, value) {
  if (field === 'name' && value.trim() === '') {
    return TEXT.rules.nameRequired;
  }
  if (field === 'phone' && /[^\d+\- ]/.test(value)) {
    return TEXT.rules.phoneCharacters;
  }
  if (value.length > FIELD_LIMITS[field]) {
    return TEXT.rules.tooLong(FIELD_LIMITS[field]);
  }
  return null;
}

/** A message for each field that breaks a rule, and null for the others. */
export const findFaults = fields =>
  mapFields(field => findFault(field, fields[field]));

const UUID_V4 =
  /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/i;

/**
 * A record from outside the app, or null if it breaks a rule. Unknown fields
 * are dropped, and a missing optional field is empty.
 */
export function readCustomer(value) {
  const id = value?.id;
  const createdAt = respellTimestamp(value?.createdAt);
  const updatedAt = respellTimestamp(value?.updatedAt);
  const fields = mapFields(field => value?.[field] ?? '');
  const isValid =
    typeof id === 'string' &&
    UUID_V4.test(id) &&
    isTimestamp(createdAt, { needsOffset: true }) &&
    isTimestamp(updatedAt) &&
    FIELDS.every(
      field =>
        typeof fields[field] === 'string' && !findFault(field, fields[field]),
    );
  return isValid
    ? { id: id.toLowerCase(), ...fields, createdAt, updatedAt }
    : null;
}

/** The records with `fields` saved under `id`, in its place or at the end. */
export function withCustomer(records, id, fields, now) {
  const index = records.findIndex(record => record.id === id);
  const updatedAt = toTimestamp(now);
  const createdAt = records[index]?.createdAt ?? updatedAt;
  const next = records.slice();
  next[index < 0 ? next.length : index] = {
    id,
    ...fields,
    createdAt,
    updatedAt,
  };
  return next;
}

export const withoutCustomer = (records, id) =>
  records.filter(record => record.id !== id);
