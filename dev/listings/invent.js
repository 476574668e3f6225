import { seededChance } from './chance.js';

const words = (text) => text.split(/\s+/);

const KINDS = words(`Concert Festival Soirée Atelier Visite Exposition Rencontre Balade Dîner Spectacle Apéro Tournoi
  Conférence Dégustation Randonnée Bal Initiation Projection Lecture Brunch`);
const COMMON = words(`de la et le les des du à en un une pour avec musique jazz jardin théâtre danse cinéma patrimoine
  histoire cuisine contes guitare château marché lumière chanson peinture nature piano vins poésie cirque techno`);
const SYLLABLES = words(`ba bé bri ca cha co cré da dé di fa fleu ga gri ja la lé li lou ma mé mi mon na no pa pé plu
  ra ré ri rou sa sé so ta té tri va vé vi`);
const ENDINGS = words('ge lle ne que re rie te tion ment teur lier');
const VENUES = words('Salle Jardin Café Maison Halle Place Parc Ferme');

/** Made-up listings for when no file is given. Words and towns are as unevenly spread as real ones. */
export async function inventListings(sql, count = 15_000) {
  const towns = await sql`select code from towns order by population desc, code limit 4000`;
  const { between, pick, pickEarly } = seededChance(1);
  const several = (length, make) => Array.from({ length }, make);
  const inventWord = () => several(between(1, 3), () => pick(SYLLABLES)).join('') + pick(ENDINGS);
  const vocabulary = [...COMMON, ...several(50_000, inventWord)];
  const phrase = (least, most) => several(between(least, most), () => pickEarly(vocabulary)).join(' ');

  return several(count, () => ({
    title: `${pickEarly(KINDS)} ${phrase(2, 5)}`,
    description: phrase(0, 90),
    venue: `${pick(VENUES)} ${phrase(1, 2)}`,
    townCode: pickEarly(towns).code,
  }));
}
