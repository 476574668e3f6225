-- Private
insert into demo.events values
  ('Mes 30 ans sous la boule à facettes', 'dance-1', 'party', 'Inès Carvalho',
    'sat+2', '21:00', '6h', 0, 23, 40, 'private',
    'Lyon', 'Chez Inès', '8 rue Burdeau, troisième étage', 45.7702, 4.8349,
    'Trente ans, ça se danse. Venez avec quelque chose qui brille et une chanson à réclamer. Pas de cadeau : une '
    'bouteille ou un gâteau fera très bien l’affaire.'),
  ('Répétition générale, entre amis', 'music-4', 'culture', 'Malik Benali',
    'tue+1', '20:00', '2h', 5, 9, 15, 'private',
    'Lyon', 'Chez Malik', '3 rue Dumenge', 45.7765, 4.8338,
    'Le trio essaie ses nouveaux morceaux avant de les enregistrer. On s’arrêtera, on reprendra, et votre avis '
    'comptera. La participation paie les pizzas.'),
  ('Crémaillère de Zoé et Adam', 'drinks-3', 'party', 'Zoé Lambert',
    'fri+1', '19:30', '5h', 0, 17, 30, 'private',
    'Paris', 'Notre nouveau chez-nous', '29 rue de la Mare', 48.8712, 2.3893,
    'La peinture est sèche et il reste trois cartons, qui serviront de tabourets. Passez quand vous voulez, '
    'restez tant qu’il y a de la musique.'),
  ('Cousinade des Valadier', 'dinners-3', 'dinner', 'Firmin Valadier',
    'sun+3', '12:00', '7h', 18, 26, 60, 'private',
    'Laguiole', 'La ferme familiale', 'Route de Saint-Urcize', 44.6861, 2.8612,
    'Quatre générations et un méchoui. Apportez vos vieilles photos : on complète l’arbre généalogique entre le '
    'fromage et la fouace.');

-- Ended
insert into demo.events values
  ('Soul et vinyles à l’Atelier', 'music-5', 'party', 'Malik Benali',
    'fri-2', '20:30', '4h', 12, 38, 40, '',
    'Lyon', 'L’Atelier des Soies', '12 rue d’Ivry', 45.7771, 4.8342,
    'De Memphis à Détroit en pressages d’époque. On écoute assis pendant la première heure, puis on pousse les '
    'fauteuils.'),
  ('Mezzés à partager chez Samia', 'dinners-3', 'dinner', 'Samia Haddad',
    'sat-4', '19:30', '3h', 17, 12, 12, '',
    'Lyon', 'Chez Samia', '24 rue Sébastien-Gryphe', 45.7527, 4.8437,
    'Quatorze petits plats au milieu de la table et du pain pour seul couvert. Tout est végétarien, et personne ne '
    's’en aperçoit.'),
  ('Lever de soleil au mont Thou', 'outdoors-3', 'outdoor', 'Gaspard Vial',
    'sun-3', '06:00', '3h', 0, 11, 15, '',
    'Saint-Cyr-au-Mont-d’Or', 'Devant l’ermitage', 'Route du Mont-Cindre', 45.8257, 4.8218,
    'Une heure de montée à la frontale pour voir le jour se lever sur les Alpes. Je porte le café, vous portez '
    'votre tasse.'),
  ('Croquis dans les passages couverts', 'arts-4', 'culture', 'Colette Vasseur',
    'sat-2', '14:00', '3h', 9, 8, 10, '',
    'Paris', 'Entrée du passage Jouffroy', '10 boulevard Montmartre', 48.8718, 2.3421,
    'Trois passages, trois dessins, vingt minutes chacun. On compare les carnets autour d’un chocolat.'),
  ('Loto des voisins et jambon à gagner', 'games-4', 'other', 'Josette Arnaud',
    'sun-2', '15:00', '3h', 0, 24, 40, '',
    'Saoû', 'La remise de Josette', 'Rue de l’Oume', 44.6455, 5.0611,
    'Des cartons, des grains de maïs et Marcel qui commente chaque numéro. Chacun apporte un lot.');

-- Cancelled, suspended and drafts
insert into demo.events values
  ('Dîner flottant sur la Saône', 'dinners-4', 'dinner', 'Gaspard Vial',
    'fri+1', '19:30', '3h', 28, 9, 12, 'cancelled',
    'Lyon', 'Péniche La Mouette', '21 quai Rambaud', 45.7463, 4.8187,
    'On largue les amarres jusqu’à l’île Barbe, avec une pôchouse sur le feu. Retour à quai pour le dessert, si le '
    'moteur le veut bien.'),
  ('Tour du lac d’Annecy en tandem', 'sport-3', 'sport', 'Élise Mermillod',
    'sun+2', '09:30', '4h', 15, 4, 8, 'cancelled',
    'Annecy', 'Le Pâquier', 'Avenue d’Albigny', 45.9021, 6.1338,
    'Quatre tandems, quarante kilomètres et des équipages tirés au sort. Celui de derrière s’occupe des photos.'),
  ('Soirée VIP, champagne illimité et stars', 'drinks-5', 'party', 'Kevin Prestat',
    'sat+3', '22:00', '5h', 89, 3, 400, 'suspended',
    'Cannes', 'Villa secrète', 'Boulevard de la Croisette', 43.5486, 7.0291,
    'La soirée de l’année, avec des célébrités surprises. Adresse exacte envoyée après un virement de caution.'),
  ('Carte blanche à un quatuor à cordes', 'music-3', 'culture', 'Malik Benali',
    'sun+5', '18:00', '2h', 18, 0, 40, 'draft',
    'Lyon', 'L’Atelier des Soies', '12 rue d’Ivry', 45.7771, 4.8342,
    'Quatre élèves du conservatoire jouent au milieu du public. Debussy d’abord, puis ce qui leur plaira.'),
  ('Gravure sur gomme et tampons maison', 'handmade-2', 'workshop', 'Chloé Perrin',
    'sat+5', '14:30', '2h30m', 14, 0, 8, 'draft',
    'Lyon', 'La terrasse de Chloé', '18 rue des Tables-Claudiennes', 45.7710, 4.8326,
    'Un motif, une gouge et un peu de patience. Vous repartez avec deux tampons et un encreur.');
