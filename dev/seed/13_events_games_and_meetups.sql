insert into demo.events values
  ('Marathon de jeux : 24 heures autour de la table', 'games-5', 'other', 'Rémi Jacquet',
    'now', '00:00', '24h', 5, 19, 24, '',
    'Grenoble', 'La grande coloc', '42 cours Berriat', 45.1881, 5.7176,
    'Deux cents boîtes, quatre tables et une cafetière qui ne s’arrête jamais. On vient pour une partie ou pour le '
    'tour du cadran. Des matelas attendent dans la chambre du fond.'),
  ('Belote et quiz au coin du poêle', 'games-2', 'other', 'Robert Chavanne',
    'fri', '20:00', '3h30m', 0, 12, 16, '',
    'Lyon', 'Chez Robert', '5 rue du Mail', 45.7763, 4.8334,
    'Trois manches de belote, et dix questions sur Lyon entre deux donnes. Les équipes sont tirées au chapeau. Les '
    'gagnants repartent avec un saucisson, les perdants font la vaisselle.'),
  ('Blitz et thé à la menthe', 'games-6', 'other', 'Ilyes Mansour',
    'tue+1', '19:00', '3h', 3, 10, 16, '',
    'Paris', 'Chez Ilyes', '31 rue Myrha', 48.8873, 2.3541,
    'Sept rondes d’échecs à cinq minutes, sans classement ni silence obligatoire. Les plus forts jouent avec moins '
    'de temps. Échiquiers et pendules sur place.'),
  ('Le grand quiz des savoirs inutiles', 'games-4', 'party', 'Quentin Delattre',
    'thu+1', '20:00', '2h30m', 4, 22, 30, '',
    'Lille', 'Le garage de Quentin', '27 rue des Sarrazins', 50.6262, 3.0487,
    'Soixante questions qui ne vous serviront jamais, et des buzzers bricolés avec des sonnettes de vélo. Venez '
    'seul ou à plusieurs, on complète les équipes.'),
  ('Dominos sous le carbet', 'games-1', 'other', 'Firmine Joseph',
    'sun+1', '15:00', '4h', 0, 9, 24, '',
    'Sainte-Luce', 'Le carbet des pêcheurs', 'Boulevard Kennedy', 14.4679, -60.9216,
    'Ici, le domino se joue à trois et se pose en faisant trembler la table. Mes oncles enseignent l’art de compter '
    'les pièces, et celui de chambrer.'),
  ('Jeux de plateau pour qui déteste lire les règles', 'games-5', 'other', 'Jade Nguyen',
    'wed+2', '19:30', '3h30m', 3, 8, 14, '',
    'Lyon', 'Chez Jade', '67 rue de Marseille', 45.7497, 4.8391,
    'J’explique tout en cinq minutes, promis. Des parties courtes pour commencer, un jeu coopératif pour finir, et '
    'des croque-monsieur entre les deux.'),
  ('Meurtre au manoir : une enquête en costume', 'games-3', 'party', 'Hélène Lemarchand',
    'sat+2', '19:00', '5h', 28, 11, 12, 'verified',
    'Honfleur', 'Le manoir de ma tante', '18 rue Adolphe-Marais', 49.4241, 0.2248,
    '1932 : l’armateur est retrouvé dans sa bibliothèque. Votre rôle vous attend à l’entrée, avec un secret et un '
    'mobile. Le dîner est servi entre deux interrogatoires.'),
  ('Échecs à deux contre deux, au parc', 'games-6', 'other', 'Blanche Aubert',
    'sun+3', '14:30', '3h', 0, 6, 20, '',
    'Lyon', 'L’orangerie de la Tête d’Or', 'Allée de l’Orangerie', 45.7741, 4.8553,
    'Chacun joue un coup à son tour, sans avoir le droit de parler à son partenaire. Il suffit de connaître la '
    'marche des pièces, et de savoir pardonner.'),
  ('Tarot à cinq et soupe à l’oignon', 'games-1', 'other', 'Ginette Faucher',
    'fri+3', '20:00', '4h', 6, 7, 15, '',
    'Limoges', 'Chez Ginette', '25 rue de la Boucherie', 45.8281, 1.2574,
    'Trois tables, dont une pour apprendre. On appelle un roi, on mène le petit au bout, et la soupe gratinée '
    'arrive à onze heures.'),
  ('Poker entre gens sérieux', 'games-2', 'other', 'Franck Morel',
    'sat+3', '21:30', '5h', 40, 5, 18, '',
    'Toulon', 'Le sous-sol', '63 avenue de la République', 43.1211, 5.9312,
    'Deux tables, des jetons en céramique et un croupier. Le billet donne droit à une chaise ; pour le reste, on '
    's’arrange sur place.'),
  ('Votre première partie de jeu de rôle', 'games-5', 'workshop', 'Nolwenn Briand',
    'sat+4', '14:00', '5h', 7, 1, 5, '',
    'Angers', 'Chez Nolwenn', '12 rue Beaurepaire', 47.4741, -0.5603,
    'Une aventure complète en un après-midi, avec des personnages prêts à jouer. Aucun talent de comédien n’est '
    'requis. Vous gardez votre dé à vingt faces.');

insert into demo.events values
  ('Café des langues : six tables, six pays', 'meetups-1', 'other', 'Tiago Moreira',
    'next', '19:00', '2h30m', 0, 26, 36, '',
    'Lyon', 'L’arrière-salle du café', '4 place Sathonay', 45.7691, 4.8301,
    'Anglais, espagnol, italien, allemand, portugais et français : un drapeau par table, et une cloche toutes les '
    'demi-heures. Tous les niveaux, toutes les fautes.'),
  ('Chacun son livre, tous en silence', 'meetups-6', 'culture', 'Colette Vasseur',
    'sun', '15:00', '2h30m', 4, 10, 12, '',
    'Paris', 'La bibliothèque de Colette', '7 rue de l’Estrapade', 48.8446, 2.3471,
    'Une heure et demie de lecture dans de bons fauteuils, puis du thé pour parler de ce qu’on lit, si on veut. Un '
    'chat circule entre les genoux.'),
  ('Tertulia : on ne parle qu’espagnol', 'meetups-4', 'other', 'Paloma Ortiz',
    'tue', '19:30', '2h', 5, 8, 12, '',
    'Toulouse', 'Le patio de Paloma', '14 rue des Blanchers', 43.6028, 1.4371,
    'Un sujet tiré au sort, une tortilla et une tirelire pour les mots de français qui échappent. Des souvenirs de '
    'lycée suffisent pour suivre.'),
  ('Pique-nique de ceux qui viennent d’arriver', 'meetups-5', 'outdoor', 'Chloé Perrin',
    'sat+1', '12:00', '4h', 0, 29, 60, '',
    'Lyon', 'La grande pelouse de la Tête d’Or', 'Porte des Enfants-du-Rhône', 45.7772, 4.8471,
    'Mutés, étudiants, revenus au pays : apportez un plat de là d’où vous venez. Cherchez les lampions orange près '
    'du lac. S’il pleut, on se serre sous le kiosque.'),
  ('Tea time and small talk', 'meetups-2', 'other', 'Maggie Thornton',
    'wed+1', '16:00', '2h', 6, 5, 8, '',
    'Eymet', 'Le cottage de Maggie', '10 place Gambetta', 44.6679, 0.3986,
    'Anglaise, en Dordogne depuis vingt ans, je corrige avec douceur et je beurre généreusement. Conversation en '
    'anglais autour de scones tout juste sortis du four.'),
  ('Café philo : peut-on choisir ses amis ?', 'meetups-3', 'culture', 'Victor Hamel',
    'mon+2', '19:00', '2h', 0, 9, 20, '',
    'Rouen', 'La salle du haut', '19 place Saint-Marc', 49.4383, 1.1019,
    'Dix minutes d’introduction, puis la parole circule. Aucune lecture n’est demandée, et citer Kant coûte une '
    'tournée.'),
  ('Club de lecture : un polar par mois', 'meetups-6', 'culture', 'Agathe Rivoire',
    'thu+2', '19:30', '2h', 0, 7, 10, '',
    'Lyon', 'Chez Agathe', '34 rue Pierre-Dupont', 45.7722, 4.8215,
    'Cette fois, « Le Chien jaune » de Simenon. Venez même sans l’avoir fini, mais sachez qu’on dira qui est le '
    'coupable. Le prochain titre se vote au dessert.'),
  ('Nouveaux amis après 50 ans', 'meetups-5', 'outdoor', 'Françoise Guibert',
    'sun+3', '12:00', '4h', 0, 11, 24, '50-99',
    'La Rochelle', 'Parc Charruyer', 'Chemin des Remparts', 46.1601, -1.1589,
    'Les enfants sont partis, les collègues aussi, et le dimanche est un peu long. Déjeuner sur l’herbe, puis '
    'marche jusqu’à la plage. J’apporte des pliants.'),
  ('Un café en langue des signes', 'meetups-1', 'workshop', 'Noémie Adler',
    'sat+3', '10:30', '2h', 5, 6, 14, '',
    'Paris', 'Le studio de la cour', '23 rue de la Folie-Méricourt', 48.8627, 2.3731,
    'Mon frère est sourd, et nous animons à deux. Se présenter, commander, plaisanter : une trentaine de signes '
    'pour commencer, et une dernière demi-heure sans la voix.'),
  ('Stammtisch franco-allemand', 'meetups-2', 'other', 'Lukas Meyer',
    'thu+4', '19:00', '3h', 0, 5, 18, '',
    'Metz', 'La table du fond', '36 place Saint-Louis', 49.1171, 6.1789,
    'Une heure en allemand, une heure en français, et la dernière dans un joyeux mélange. Des amis viennent de '
    'Sarrebruck avec les bretzels.'),
  ('Contes et devinettes créoles à la lampe', 'meetups-6', 'culture', 'Léonce Horth',
    'fri+4', '19:00', '2h', 3, 4, 25, '',
    'Saint-Laurent-du-Maroni', 'La véranda de Léonce', '17 avenue Félix-Éboué', 5.5021, -54.0301,
    'Krik ? Krak ! Les histoires de ma mère, dites en créole puis en français. Ceux qui en connaissent une dans une '
    'autre langue du fleuve prennent la suite.');
