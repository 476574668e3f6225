import { sql } from '../../helpers/backend.js';

/** Builds postings for `word` whatever its frequency. */
export async function addFrequentWord(word, connection = sql) {
  await connection`select private.add_frequent_word(${word}, 0.5)`;
}

export async function removeFrequentWords() {
  await sql`select private.remove_frequent_word(term) from private.frequent_terms`;
}
