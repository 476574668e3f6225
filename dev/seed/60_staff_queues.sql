insert into public.reports (reporter_id, event_id, reason, created_at, note)
select demo.id(person), (demo.event(title)).id, reason::public.report_reason, now() - ago::interval, demo.typeset(note)
from (values
  ('Arthur R.', 'Poker', 'scam', '26 hours', 'Après ma réservation, il m’a demandé d’apporter 300 € en liquide.'),
  ('Clara L.', 'Poker', 'inappropriate', '9 hours', 'Cela ressemble fort à des jeux d’argent clandestins.'),
  ('Baptiste V.', 'Poker', 'unsafe', '2 hours', 'La dernière fois, la porte du sous-sol est restée fermée à clé.'),
  ('Alice F.', 'Afrobeats', 'unsafe', '2 days',
    'Je connais cet entrepôt : il n’avait qu’une sortie l’an dernier. Pour 150 personnes, cela m’inquiète.'),
  ('Adèle C.', 'Gravel', 'other', '5 hours', 'Le point sur la carte ne correspond pas au lieu du rendez-vous.'),
  ('Amine G.', 'Soirée VIP', 'scam', '1 day', 'On me réclame 200 € de caution par virement pour obtenir l’adresse.')
) as filed (person, title, reason, ago, note);

select public.suspend_event(demo.id('Nora Diallo'), demo.id(title),
  'Vous demandez aux invités un virement en dehors de Lampion.', reports_read_up_to => now())
from demo.events where traits ~ 'suspended';

-- Their pictures are drawn by dev/local/specimens.js.
with applicant as (
  update public.profiles set id_status = 'pending'
  from (values ('Clara L.', '7 hours'), ('Antoine M.', '3 hours'), ('Baptiste V.', '20 minutes')) as sent (person, ago)
  where id = demo.id(person)
  returning id, ago)
insert into public.verifications (user_id, id_image_url, selfie_url, created_at)
select id, format('%s/%s.jpg', id, demo.id('card')), format('%s/%s.jpg', id, demo.id('selfie')), now() - ago::interval
from applicant;

insert into public.support_threads (id, user_id, subject_event_id, status, has_unread_reply)
select demo.id(thread), demo.id(person), case when title is not null then (demo.event(title)).id end,
  status::public.thread_status, status = 'answered'
from (values
  ('second ticket', 'Léa Martin', 'Jazz à la bougie', 'answered'),
  ('payout date', 'Malik Benali', 'Soul et vinyles', 'closed'),
  ('wheelchair', 'Camille C.', 'Grande tablée', 'open'),
  ('birth date', 'Antoine M.', null, 'open'),
  ('more seats', 'Odile Ferrand', 'Bouillabaisse', 'open')
) as threads (thread, person, title, status);

insert into public.support_messages (thread_id, sender_id, created_at, body)
select demo.id(thread), demo.id(sender), now() - ago::interval, demo.typeset(body)
from (values
  ('second ticket', 'Léa Martin', '5 hours',
    'Bonjour, j’ai pris deux places, mais mon amie arrivera avant moi. Peut-elle entrer sans mon téléphone ?'),
  ('second ticket', 'Nora Diallo', '4 hours',
    'Bonjour Léa, oui : envoyez-lui le code à huit caractères inscrit sous le QR code du second billet. Malik le '
    'saisira à l’entrée. Belle soirée à vous deux !'),
  ('payout date', 'Malik Benali', '16 days 3 hours', 'Bonjour, quand la recette de la soirée me sera-t-elle versée ?'),
  ('payout date', 'Nora Diallo', '16 days 2 hours',
    'Bonjour Malik, le virement part 48 heures après la fin. Sa date figure sur votre tableau de bord.'),
  ('payout date', 'Malik Benali', '16 days', 'Parfait, merci !'),
  ('wheelchair', 'Camille C.', '3 hours',
    'Bonjour, mon compagnon se déplace en fauteuil. Pouvez-vous demander si la cour est de plain-pied ?'),
  ('birth date', 'Antoine M.', '20 hours', 'J’ai inversé le jour et le mois de ma date de naissance.'),
  ('birth date', 'Antoine M.', '19 hours 55 minutes', 'Je ne trouve pas où la corriger. Pouvez-vous le faire ?'),
  ('more seats', 'Odile Ferrand', '35 minutes',
    'Ma voisine me prête deux chaises. Si j’ajoute des places, les billets déjà vendus restent-ils valables ?')
) as messages (thread, sender, ago, body);

update public.support_threads thread
set updated_at = (select max(created_at) from public.support_messages where thread_id = thread.id)
where user_id in (select demo.id(name) from demo.people);
