import sharp from 'sharp';
import { connectSdk, connectSql } from './clients.js';

const LOOKS = [
  { skin: '#c68a62', hair: '#2b1d1a', top: '#3f7f78' },
  { skin: '#f0c4a0', hair: '#8a4b2a', top: '#b8503f' },
  { skin: '#8a5638', hair: '#17121a', top: '#d9a441' },
];

const portrait = ({ skin, hair, top }, wall) => `
  <rect width="300" height="400" fill="${wall}"/>
  <path d="M20 400q0-115 130-115t130 115z" fill="${top}"/>
  <ellipse cx="150" cy="160" rx="82" ry="92" fill="${hair}"/>
  <rect x="122" y="230" width="56" height="82" rx="28" fill="${skin}"/>
  <ellipse cx="150" cy="182" rx="66" ry="80" fill="${skin}"/>
  <path d="M80 165q5-80 75-75t66 75q-35-15-50-42q-35 35-91 42z" fill="${hair}"/>
  <path d="M125 182v4M175 182v4M130 220q20 16 40 0" fill="none" stroke="#22171a" stroke-width="8" stroke-linecap="round"/>`;

const toJpeg = (width, height, shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`))
    .jpeg()
    .toBuffer();

/** A drawn ID card and selfie, which nobody could take for real ones. */
export async function drawSpecimens({ name, born }, turn = 0) {
  const look = LOOKS[turn % LOOKS.length];
  const card = `
    <rect width="900" height="600" fill="#6b4f3c"/>
    <rect x="50" y="50" width="800" height="500" rx="32" fill="#e9eef5"/>
    <g transform="translate(90 170) scale(0.82)">${portrait(look, '#c9d3e0')}</g>
    <g font-family="sans-serif" fill="#1d2b4f">
      <text x="90" y="125" font-size="38" font-weight="bold">SPÉCIMEN DE DÉMONSTRATION</text>
      <text x="380" y="225" font-size="26">Nom</text>
      <text x="380" y="285" font-size="52" font-weight="bold">${name}</text>
      <text x="380" y="375" font-size="26">Date de naissance</text>
      <text x="380" y="435" font-size="52" font-weight="bold">${born}</text>
    </g>`;
  return {
    id: await toJpeg(900, 600, card),
    selfie: await toJpeg(600, 800, `<g transform="scale(2)">${portrait(look, '#e8d5b5')}</g>`),
  };
}

/** SQL cannot store a file, so the demo's pending identity checks get their pictures here. */
export async function storeDemoSpecimens({ url, serviceKey, databaseUrl }) {
  const sql = connectSql(databaseUrl);
  const checks = await sql`
    select display_name as name, to_char(birth_date, 'DD/MM/YYYY') as born, id_image_url as id, selfie_url as selfie
    from verifications join profiles on profiles.id = user_id
    where status = 'pending' and email like '%@guests.lampion.test'
      and not exists (select from storage.objects where bucket_id = 'identity' and objects.name = selfie_url)`;
  await sql.end();

  const bucket = connectSdk(url, serviceKey).storage.from('identity');
  for (const [turn, check] of checks.entries()) {
    for (const [kind, picture] of Object.entries(await drawSpecimens(check, turn))) {
      const { error } = await bucket.upload(check[kind], picture, { contentType: 'image/jpeg', upsert: true });
      if (error) throw error;
    }
  }
}
