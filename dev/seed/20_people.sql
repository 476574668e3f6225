-- The logins of dev/README.md.
insert into demo.people values
  ('Léa Martin', 'Léa', 'lea@lampion.test', 29, 'Lyon', 'guest', true),
  ('Malik Benali', 'Malik', 'malik@lampion.test', 36, 'Lyon', 'organiser', true),
  ('Inès Carvalho', 'Inès', 'ines@lampion.test', 29, 'Lyon', 'organiser', false),
  ('Hugo Faure', 'Hugo', 'hugo@lampion.test', 22, 'Saoû', 'guest', false),
  ('Nora Diallo', 'Nora', 'nora@lampion.test', 41, 'Paris', 'staff', true);

-- Every other host lives in the town of one of their events.
insert into demo.people
select host, split_part(host, ' ', 1), replace(private.fold(host), ' ', '.') || '@hosts.lampion.test',
  27 + 35 * demo.chance(host), mode() within group (order by town), 'organiser',
  bool_or(traits ~ 'featured|verified') or count(*) > 1
from demo.events group by host
on conflict (name) do nothing;

-- The crowd that buys the tickets: three guests for each first name, most of them under 45.
insert into demo.people
select name, name, replace(private.fold(name), ' ', '.') || '@guests.lampion.test',
  19 + 55 * demo.chance(name) ^ 1.6,
  (array['Lyon', 'Paris', 'Villeurbanne', 'Marseille', 'Nantes', 'Lille', 'Toulouse'])[1 + (place + turn) % 7],
  'guest', turn > 0
from unnest(array[
    'Adèle', 'Alexis', 'Alice', 'Amine', 'Anaïs', 'Antoine', 'Apolline', 'Arthur', 'Aurélie', 'Aya', 'Baptiste',
    'Benoît', 'Camille', 'Capucine', 'Cédric', 'Céline', 'Clara', 'Clément', 'Damien', 'Diane', 'Élodie', 'Emma',
    'Enzo', 'Étienne', 'Fanny', 'Fatou', 'Florian', 'Françoise', 'Gabriel', 'Gaëlle', 'Guillaume', 'Ibrahim',
    'Isabelle', 'Jeanne', 'Jules', 'Julie', 'Karim', 'Laura', 'Leïla', 'Loïc', 'Louise', 'Lucas', 'Manon', 'Margaux',
    'Mathis', 'Mehdi', 'Michel', 'Nathalie', 'Nicolas', 'Océane', 'Olivier', 'Raphaël', 'Romane', 'Sarah', 'Sofiane',
    'Solène', 'Théo', 'Thomas', 'Yasmine', 'Youssef'
  ]) with ordinality as first_names (first_name, place),
  generate_series(0, 2) as turn,
  format('%s %s.', first_name, substr('BCDFGLMPRSTV', 1 + (place::int + 4 * turn) % 12, 1)) as name;

-- Supabase Auth needs the nil instance and empty strings in the token columns.
insert into auth.users (id, instance_id, aud, role, email, email_confirmed_at, created_at, updated_at,
  raw_app_meta_data, raw_user_meta_data, confirmation_token, recovery_token, email_change, email_change_token_new)
select demo.id(name), '00000000-0000-0000-0000-000000000000', 'authenticated', 'authenticated', email,
  now(), now(), now(), '{"provider": "email", "providers": ["email"]}', '{}', '', '', '', ''
from demo.people;

insert into public.profiles (id, email, display_name, birth_date, town_code, city, role, id_status, legal_name, created_at)
select demo.id(person.name), email, display_name,
  current_date - make_interval(years => age, days => (300 * demo.chance(email))::int),
  home.code, home.name, role,
  case when verified then 'verified' else 'none' end::public.id_status,
  case when role = 'organiser' then person.name end,
  now() - interval '1 day' * case when person.name = 'Hugo Faure' then 0 else 90 + 400 * demo.chance(email) end
from demo.people person, private.town_named(person.town) home;

update public.profiles
set payout_status = 'active', payout_account_id = 'demo_account_' || nextval('demo.provider_ids')
where id in (select demo.id(host) from demo.events where euros > 0);

insert into public.verifications (user_id, status, reviewed_by, created_at, decided_at)
select demo.id(name), 'verified', demo.id('Nora Diallo'), now() - interval '81 days', now() - interval '80 days'
from demo.people where verified and role <> 'staff';
