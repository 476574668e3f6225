insert into public.opened_invitations (user_id, event_id, token, opened_at)
select demo.id('Léa Martin'), event_id, token, now() - interval '1 day'
from public.event_links where event_id = (demo.event('Mes 30 ans')).id;

insert into public.favourites (user_id, event_id, created_at)
select demo.id(person), (demo.event(title)).id, now() - ago::interval
from (values
  ('Léa Martin', 'Grande tablée', '3 hours'),
  ('Léa Martin', 'Balade dans les vignes', '1 day'),
  ('Léa Martin', 'Atelier poterie', '2 days'),
  ('Léa Martin', 'Deux nuits de bivouac', '3 days'),
  ('Léa Martin', 'Bal swing', '4 days'),
  ('Léa Martin', 'Dîner flottant', '11 days'),
  ('Léa Martin', 'Lever de soleil au mont Thou', '24 days'),
  ('Malik Benali', 'Concert de swing manouche', '2 days'),
  ('Inès Carvalho', 'Disco jusqu’aux croissants', '5 days')
) as saved (person, title, ago);
