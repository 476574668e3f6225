insert into demo.events values
  ('Jazz à la bougie dans un atelier de canut', 'music-1', 'culture', 'Malik Benali',
    'sat', '19:00', '3h', 15, 34, 40, 'featured verified 18-65',
    'Lyon', 'L’Atelier des Soies', '12 rue d’Ivry', 45.7771, 4.8342,
    E'Contrebasse, piano et cent bougies sous quatre mètres de plafond. Deux sets, puis un verre avec les musiciens.\n\n'
    'La porte ouvre une demi-heure avant et se ferme à la première note. L’atelier est au deuxième étage, au fond '
    'de la cour : suivez les lampions.'),
  ('Micro ouvert pour les couche-tard', 'music-6', 'party', 'Malik Benali',
    'tonight', '21:30', '4h', 9, 27, 45, '',
    'Lyon', 'L’Atelier des Soies', '12 rue d’Ivry', 45.7771, 4.8342,
    'Un trio lance la soirée, puis la scène est à qui la veut : deux morceaux chacun. Piano, batterie et amplis sont '
    'sur place. On a aussi le droit de venir seulement pour applaudir.'),
  ('Nocturnes de Chopin dans mon salon', 'music-3', 'culture', 'Irène Kowalski',
    'sun', '18:00', '1h30m', 14, 20, 20, '',
    'Paris', 'Chez Irène', '17 rue Chaptal', 48.8812, 2.3331,
    'Le Pleyel de 1926 vient d’être accordé. Je joue sept nocturnes et je raconte un peu chacun d’eux. Thé et '
    'gâteau au pavot après le dernier accord.'),
  ('Guitare et bossa sur le balcon', 'music-2', 'culture', 'Tiago Moreira',
    'wed+1', '19:30', '2h', 0, 13, 18, '',
    'Lyon', 'Chez Tiago', '43 quai Pierre-Scize', 45.7673, 4.8218,
    'Jobim, Gilberto et quelques chansons à moi, sans micro, au-dessus de la Saône. Apportez un coussin et de quoi '
    'grignoter. Les voisins sont prévenus, ils viennent aussi.'),
  ('Un vinyle en entier, lumières éteintes', 'music-5', 'culture', 'Simon Lacaze',
    'thu+1', '20:30', '2h', 6, 8, 12, '',
    'Bordeaux', 'Chez Simon', '58 rue Notre-Dame', 44.8526, -0.5718,
    'Deux grandes enceintes, douze fauteuils et « Kind of Blue » du début à la fin. Les téléphones restent dans '
    'l’entrée. Le second disque est choisi à main levée.'),
  ('Concert de swing manouche dans la grange', 'music-4', 'culture', 'Angelo Weiss',
    'sat+1', '20:00', '3h', 12, 31, 60, '',
    'Samois-sur-Seine', 'La grange d’Angelo', '10 rue du Bas-Samois', 48.4531, 2.7549,
    'Deux guitares, un violon et une contrebasse, dans le village de Django. Après l’entracte, ceux qui ont apporté '
    'leur instrument rejoignent le cercle.'),
  ('Polyphonies corses à la veillée', 'music-6', 'culture', 'Ghjuvan Luciani',
    'fri+2', '20:30', '2h', 10, 16, 35, '',
    'Pigna', 'L’ancien moulin à huile', 'Piazza di a Chjesa', 42.5994, 8.9022,
    'Nous chantons à trois depuis l’école. Paghjelle et berceuses sous la voûte, puis un refrain que vous '
    'apprendrez avec nous. Canistrelli et muscat à la sortie.'),
  ('Piano à quatre mains, de Schubert à Ravel', 'music-3', 'culture', 'Blanche Aubert',
    'sun+2', '17:00', '1h30m', 12, 11, 25, '',
    'Lyon', 'Le salon de Blanche', '9 rue Vaubecour', 45.7541, 4.8269,
    'Deux sœurs, un seul tabouret et trente ans de disputes sur la pédale. Au programme, la Fantaisie en fa mineur '
    'et « Ma mère l’Oye ». Un goûter suit le concert.'),
  ('Biguine et jazz créole dans la cour', 'music-1', 'culture', 'Firmine Joseph',
    'sat+2', '19:00', '3h', 13, 15, 40, '',
    'Fort-de-France', 'La cour du manguier', '72 route de Didier', 14.6203, -61.0781,
    'Mon père à la clarinette, mes cousins au piano et à la basse. Les airs de Stellio comme on les jouait à '
    'Saint-Pierre, avec un sorbet coco à l’entracte.'),
  ('Brassens à la bonne franquette', 'music-2', 'culture', 'Marius Di Rosa',
    'sun+3', '17:30', '2h30m', 5, 12, 30, '',
    'Sète', 'La baraquette de Marius', '16 rue de la Caraussane', 43.4041, 3.6917,
    'Une guitare, des carnets de paroles et des tielles coupées en quatre. On chante les plus connues, et les '
    'couplets que la radio ne passait pas.'),
  ('Apportez votre 45 tours préféré', 'music-5', 'party', 'Basile Roche',
    'fri+3', '20:00', '3h', 0, 9, 20, '',
    'Paris', 'Chez Basile, sixième étage', '41 rue des Martyrs', 48.8796, 2.3397,
    'Un disque chacun, et une minute pour dire pourquoi celui-là. Chefs-d’œuvre et plaisirs coupables passent sur '
    'la même platine.'),
  ('Concert de blues dans une cave troglodyte', 'music-4', 'culture', 'Denis Bourreau',
    'sat+3', '20:30', '2h30m', 14, 10, 45, '',
    'Rochecorbon', 'La cave de Denis', '26 rue des Basses-Rivières', 47.4086, 0.7512,
    'Trente mètres sous le coteau, le tuffeau donne à l’harmonica un écho de cathédrale. Il y fait douze degrés '
    'toute l’année : prenez un pull.'),
  ('Karaoké en chorale, même si vous chantez faux', 'music-6', 'workshop', 'Pauline Thiriet',
    'tue+4', '19:30', '2h', 4, 7, 50, '',
    'Nancy', 'L’ancienne imprimerie', '31 Grande-Rue', 48.6961, 6.1804,
    'Une chanson, trois voix, deux heures pour la monter. Pas de partition ni d’audition. On enregistre la dernière '
    'prise et vous la recevez le lendemain.'),
  ('Standards à la demande, en trio', 'music-1', 'culture', 'Victor Hamel',
    'fri+4', '20:30', '2h', 11, 2, 28, '',
    'Rouen', 'Le grenier de Victor', '88 rue Eau-de-Robec', 49.4417, 1.1021,
    'Cent titres sur une ardoise, et c’est vous qui faites le programme. Piano, contrebasse et balais sous des '
    'poutres de quatre siècles.');

insert into demo.events values
  ('Disco jusqu’aux croissants', 'dance-1', 'party', 'Jade Nguyen',
    'tonight', '23:00', '7h', 12, 58, 90, '20-45',
    'Villeurbanne', 'L’ancienne teinturerie', '46 rue Francis-de-Pressensé', 45.7716, 4.8752,
    'Trois amis aux platines, une boule à facettes d’un mètre et aucun voisin. Disco, funk et italo toute la nuit. '
    'Café et croissants pour ceux qui tiennent jusqu’au bout.'),
  ('Milonga au clair de lune', 'dance-5', 'party', 'Paloma Ortiz',
    'sun', '20:00', '4h', 8, 32, 50, 'featured',
    'Toulouse', 'Le patio de Paloma', '14 rue des Blanchers', 43.6028, 1.4371,
    'Un parquet posé dans un patio de briques, dans la ville natale de Gardel. Une heure d’initiation, puis bal '
    'jusqu’à minuit. Inutile de venir en couple : on tourne.'),
  ('Fest-noz dans le hangar à Yann', 'dance-6', 'party', 'Yann Kervella',
    'sat', '21:00', '5h', 6, 44, 120, '',
    'Locronan', 'Le hangar de Kerjacob', 'Route de Plogonnec', 48.0941, -4.2043,
    'On sort le tracteur, on balaie, et les sonneurs s’installent sur la remorque. Les pas s’apprennent dans la '
    'ronde. Crêpes et cidre au fond du hangar.'),
  ('Boum des années 80, slows compris', 'dance-2', 'party', 'Valérie Masson',
    'sat+1', '21:00', '5h', 10, 26, 60, '40-65',
    'Lyon', 'Le loft de Monplaisir', '71 avenue des Frères-Lumière', 45.7455, 4.8668,
    'Les cassettes ont été retrouvées chez mes parents. Épaulettes bienvenues, quart d’heure américain à minuit, et '
    'un volume qui permet encore de se parler.'),
  ('Danser dans le noir, une heure sans regard', 'dance-3', 'other', 'Noémie Adler',
    'tue+1', '19:30', '1h15m', 7, 22, 25, 'verified',
    'Paris', 'Le studio de la cour', '23 rue de la Folie-Méricourt', 48.8627, 2.3731,
    'On baisse la lumière jusqu’à ne plus voir que des ombres, et on monte le son. Ni alcool, ni téléphone, ni pas à '
    'connaître. Prévoyez une gourde.'),
  ('Zouk rétro et kompa sous les étoiles', 'dance-4', 'party', 'Maryse Lubin',
    'fri+1', '21:00', '5h', 12, 21, 70, '',
    'Le Gosier', 'La case de Maryse', '14 rue de l’Anse-Canot', 16.2048, -61.4885,
    'Les disques de nos mariages et de nos baptêmes, joués dans le jardin. Tenue blanche si vous en avez une. Un '
    'bokit est servi vers minuit.'),
  ('Bal swing de la Croix-Rousse', 'dance-6', 'party', 'Malik Benali',
    'fri+2', '20:00', '4h', 13, 23, 80, '',
    'Lyon', 'Le préau de la rue Hénon', '28 rue Hénon', 45.7795, 4.8279,
    'Six musiciens, un plancher qui rebondit et quarante minutes de lindy hop pour débuter. Prenez des semelles qui '
    'glissent et une chemise de rechange.'),
  ('Premiers pas de tango, en chaussettes', 'dance-5', 'workshop', 'Esteban Rey',
    'sun+2', '16:00', '2h', 15, 6, 12, '',
    'Paris', 'Chez Esteban', '12 rue des Cinq-Diamants', 48.8291, 2.3517,
    'Marcher, s’arrêter, écouter l’autre : c’est tout le programme, et c’est déjà beaucoup. Chacun guide et suit à '
    'son tour. Maté et alfajores à la pause.'),
  ('Soirée techno au casque sur la terrasse', 'dance-1', 'party', 'Lou Castan',
    'sat+2', '22:00', '4h', 14, 18, 40, '18-30',
    'Montpellier', 'La terrasse de la coloc', '20 rue de l’Université', 43.6133, 3.8776,
    'Trois canaux, trois couleurs : house, rap ou variété. Le casque est prêté à l’entrée. Retirez-le une minute '
    'pour entendre quarante personnes chanter trois refrains à la fois.'),
  ('Salsa cubaine et rueda pour tous', 'dance-2', 'party', 'Yanelis Bruno',
    'thu+3', '20:00', '3h30m', 8, 11, 36, '',
    'Nice', 'L’atelier du port', '18 rue Bonaparte', 43.7003, 7.2828,
    'J’annonce les passes comme à Santiago, et tout le monde change de partenaire. Les débutants arrivent à '
    'l’heure, les autres quand ils veulent.'),
  ('Afrobeats et coupé-décalé à l’entrepôt', 'dance-4', 'party', 'Awa Koné',
    'sat+3', '22:00', '6h', 11, 25, 150, '',
    'Roubaix', 'L’entrepôt des Laines', '54 rue de l’Épeule', 50.6882, 3.1634,
    'D’Abidjan à Lagos en six heures, avec mon frère aux platines. Allocos et bissap au comptoir, vestiaire gardé, '
    'et quelqu’un pour vous raccompagner au métro.'),
  ('Bal folk et bourrées à trois temps', 'dance-6', 'party', 'Lucien Chabrol',
    'sat+4', '20:30', '4h', 0, 14, 80, '',
    'Salers', 'La grange haute', 'Rue du Beffroi', 45.1381, 2.4944,
    'Cabrette, accordéon et un plancher qui en a vu d’autres. Les anciens montrent, les jeunes suivent, puis c’est '
    'l’inverse. Soupe au fromage pour finir.');
