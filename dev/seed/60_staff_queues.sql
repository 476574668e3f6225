insert into public.reports (reporter_id, event_id, reason, status, created_at, note)
select demo.id(person), (demo.event(title)).id, reason::public.report_reason, status::public.report_status,
  now() - ago::interval, demo.typeset(note)
from (values
  ('Alice F.', 'Afrobeats', 'unsafe', 'open', '2 days',
    'Je connais cet entrepôt : il n’avait qu’une sortie l’an dernier. Pour 150 personnes, cela m’inquiète.'),
  ('Amine G.', 'Soirée VIP', 'scam', 'actioned', '1 day',
    'On me réclame 200 € de caution par virement pour obtenir l’adresse.')
) as filed (person, title, reason, status, ago, note);

update public.events set status = 'suspended' where id in (select demo.id(title) from demo.events where traits ~ 'suspended');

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
