/** A migration's number is its position, from 1. Append new ones; never edit one that has shipped. */
export const MIGRATIONS = [
  `CREATE TABLE records (
     owner TEXT NOT NULL,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     body TEXT,
     stamp TEXT NOT NULL,
     base_stamp TEXT,
     state TEXT NOT NULL CHECK (state IN ('synced', 'dirty', 'rejected')),
     PRIMARY KEY (owner, kind, id)
   );
   CREATE TABLE local_values (
     owner TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (owner, key)
   );
   CREATE TABLE sync_progress (
     owner TEXT NOT NULL PRIMARY KEY,
     value TEXT NOT NULL
   );`,
  // The full image comes last, so that reading the other columns never walks through it.
  `CREATE TABLE images (
     owner TEXT NOT NULL,
     id TEXT NOT NULL,
     sent_epoch TEXT,
     thumbnail BLOB NOT NULL,
     bytes BLOB NOT NULL,
     PRIMARY KEY (owner, id)
   );`,
  'ALTER TABLE records ADD COLUMN lineage TEXT;',
  // `images.sent_epoch` is left unused: changing or dropping it rewrites the whole image, which a full phone can't.
  `CREATE TABLE sent_images (
     owner TEXT NOT NULL,
     id TEXT NOT NULL,
     epoch TEXT NOT NULL,
     PRIMARY KEY (owner, id)
   ) WITHOUT ROWID;
   INSERT INTO sent_images SELECT owner, id, sent_epoch FROM images WHERE sent_epoch IS NOT NULL;
   CREATE TABLE account_copies (
     owner TEXT NOT NULL PRIMARY KEY,
     value TEXT NOT NULL
   );`,
  // 0.1.0 kept one draft under a key, as `{id, typed}`. A browser encrypts an earlier release's values after this.
  `UPDATE local_values SET value = json_object(value ->> '$.id', value -> '$.typed')
   WHERE key GLOB '*Draft*' AND iif(json_valid(value), json_type(value, '$.id'), NULL) = 'text';`,
];

/** Every table that holds an account's data. The wipe routine empties these, in this order. */
export const OWNED_TABLES = [
  'images',
  'sent_images',
  'records',
  'local_values',
  'sync_progress',
  'account_copies',
];
