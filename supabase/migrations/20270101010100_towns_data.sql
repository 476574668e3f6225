insert into public.towns values
('69123', 'Lyon', '69', 'Rhône', 'Auvergne-Rhône-Alpes', '{69001,69003}', 520774, 45.7675, 4.8357, false, 'Europe/Paris'),
('75056', 'Paris', '75', 'Paris', 'Île-de-France', '{75001}', 2113705, 48.8566, 2.3522, false, 'Europe/Paris'),
('97120', 'Pointe-à-Pitre', '971', 'Guadeloupe', 'Guadeloupe', '{97110}', 14855, 16.2411, -61.5331, false, 'America/Guadeloupe');
