insert into demo.events values
  ('Apéro des nouveaux voisins sur les pentes', 'drinks-2', 'party', 'Chloé Perrin',
    'next', '19:30', '3h', 8, 14, 24, '',
    'Lyon', 'La terrasse de Chloé', '18 rue des Tables-Claudiennes', 45.7710, 4.8326,
    'Vous venez de poser vos cartons dans le quartier ? Nous aussi, il y a deux ans. Je prépare la cervelle de canut '
    'et le premier verre, vous repartez avec trois numéros et l’adresse du bon boulanger.'),
  ('Cocktails de minuit sous les toits', 'drinks-5', 'party', 'Basile Roche',
    'tonight', '22:30', '3h', 19, 10, 14, 'verified',
    'Paris', 'Chez Basile, sixième étage', '41 rue des Martyrs', 48.8796, 2.3397,
    'Dix ans derrière un bar d’hôtel, et maintenant un comptoir dans mon salon. Trois cocktails par personne, avec ou '
    'sans alcool, composés selon vos goûts. Pas d’ascenseur, mais la vue console.'),
  ('Bières du garage et planche de maroilles', 'drinks-6', 'party', 'Quentin Delattre',
    'fri', '19:00', '3h', 12, 11, 18, '',
    'Lille', 'Le garage de Quentin', '27 rue des Sarrazins', 50.6262, 3.0487,
    'Je brasse vingt litres à la fois entre les vélos et l’établi. Quatre cuvées à goûter, de la blonde légère à la '
    'triple, et un vote pour baptiser la prochaine.'),
  ('Spritz sur le toit, face à Fourvière', 'drinks-1', 'party', 'Malik Benali',
    'thu+1', '18:30', '3h', 14, 19, 30, '',
    'Lyon', 'Le toit de l’Atelier', '12 rue d’Ivry', 45.7771, 4.8342,
    'Le toit de l’immeuble est à nous pour la soirée. Deux verres, des cicchetti préparés l’après-midi et la '
    'basilique qui s’allume en face. Plaids fournis, repli sous la verrière s’il pleut.'),
  ('Ti-punch et accras sur la galerie', 'drinks-3', 'party', 'Maryse Lubin',
    'sat+1', '17:30', '3h', 10, 9, 20, '',
    'Le Gosier', 'La case de Maryse', '14 rue de l’Anse-Canot', 16.2048, -61.4885,
    'Les accras sortent de la poêle pendant que le soleil descend derrière l’îlet. Chacun dose son ti-punch, comme '
    'le veut l’usage. Jus de maracudja pour ceux qui conduisent.'),
  ('Pastis, panisses et vue sur le Frioul', 'drinks-4', 'party', 'Odile Ferrand',
    'sun+1', '18:00', '3h', 9, 12, 16, '',
    'Marseille', 'Le cabanon de Malmousque', '6 rue de la Douane', 43.2823, 5.3478,
    'Le cabanon de mon grand-père tient toujours debout, à dix marches de l’eau. Panisses brûlantes, tapenade au '
    'mortier et débat sans fin sur la bonne dose de glaçons.'),
  ('Zéro degré : l’apéro sans alcool', 'drinks-5', 'workshop', 'Maëlle Guérin',
    'wed+2', '19:00', '2h', 13, 5, 12, '',
    'Nantes', 'La cuisine de Maëlle', '9 rue du Maréchal-Joffre', 47.2208, -1.5487,
    'Sirops maison, kéfir, infusions à froid : on prépare ensemble quatre cocktails qui n’ont rien d’un lot de '
    'consolation. Vous emportez les recettes et un flacon de sirop de gingembre.'),
  ('Une mousse sur le pont de ma péniche', 'drinks-6', 'party', 'Gaspard Vial',
    'fri+2', '18:30', '3h30m', 11, 17, 35, '25-40',
    'Lyon', 'Péniche La Mouette', '21 quai Rambaud', 45.7463, 4.8187,
    'J’habite sur la Saône depuis six ans et le pont est trop grand pour moi seul. Deux fûts d’une brasserie du '
    'quartier, du saucisson, et la visite de la timonerie pour les curieux.'),
  ('Pintxos et txakoli au bord de la Nive', 'drinks-1', 'party', 'Maite Etcheverry',
    'thu+3', '19:00', '3h', 16, 6, 14, '',
    'Bayonne', 'Le balcon de Maite', '22 quai Galuperie', 43.4903, -1.4733,
    'Huit pintxos alignés sur le buffet, comme chez ma tante à Saint-Sébastien. On apprend à verser le txakoli de '
    'haut, et la serpillière n’est jamais loin.'),
  ('Le verre du village, autour du lavoir', 'drinks-2', 'party', 'Josette Arnaud',
    'sat+3', '18:00', '3h', 0, 18, 50, '',
    'Saoû', 'Le lavoir', 'Place des Cagnards', 44.6461, 5.0622,
    'Anciens, nouveaux et gens de passage : chacun apporte une bouteille ou une tarte. Je fournis les tréteaux, les '
    'guirlandes et les picodons.'),
  ('Kir et gougères dans une cour cachée', 'drinks-3', 'party', 'Thibault Morey',
    'tue+3', '18:30', '2h30m', 7, 4, 20, '',
    'Dijon', 'La cour du 8', '8 rue Verrerie', 47.3231, 5.0424,
    'Derrière la porte cochère, un escalier à vis et un figuier. Crème de cassis de ma mère, aligoté bien frais et '
    'gougères tièdes à volonté.'),
  ('Cidres fermiers et galettes-saucisses', 'drinks-6', 'party', 'Erwan Le Goff',
    'sat+4', '18:30', '3h', 10.5, 3, 25, '',
    'Rennes', 'Le jardin d’Erwan', '35 rue de Dinan', 48.1172, -1.6846,
    'Cinq cidres rapportés de cinq fermes, du plus doux au plus rustique. La galettière chauffe sous l’appentis '
    'toute la soirée. Moutarde tolérée, mais on vous regardera.'),
  ('Rhums arrangés sous la varangue', 'drinks-5', 'party', 'Ludovic Payet',
    'fri+4', '18:00', '3h', 15, 0, 16, '',
    '97410', 'La varangue de Ludovic', '30 rue Marius-et-Ary-Leblond', -21.3392, 55.4771,
    'Vanille, combava, ananas Victoria : mes bocaux patientent depuis un an. On les ouvre avec des samoussas et des '
    'bouchons, puis chacun compose le sien.');

insert into demo.events values
  ('Bouillabaisse maison chez Odile, au Panier', 'dinners-2', 'dinner', 'Odile Ferrand',
    'fri', '19:30', '3h30m', 26, 8, 10, '',
    'Marseille', 'Chez Odile', '15 rue du Petit-Puits', 43.2995, 5.3676,
    'Le poisson est acheté le matin sur le Vieux-Port et la rouille montée à la main. D’abord la soupe, ensuite les '
    'poissons, comme il se doit. Un verre de cassis blanc est compris.'),
  ('Grande tablée sous les lampions', 'dinners-1', 'dinner', 'Agathe Rivoire',
    'sat', '19:30', '4h', 19, 21, 28, 'featured',
    'Lyon', 'La cour des Chartreux', '34 rue Pierre-Dupont', 45.7722, 4.8215,
    'Une seule table, vingt-huit chaises dépareillées et un plan de table tiré au sort. Quenelles, gratin et tarte '
    'aux pralines, sous la verrière de la cour. La plupart des convives viennent seuls.'),
  ('Ramen au comptoir de ma cuisine', 'dinners-6', 'dinner', 'Yuki Marchand',
    'wed', '20:00', '2h', 18, 6, 6, '',
    'Paris', 'Chez Yuki', '52 rue de Belleville', 48.8734, 2.3811,
    'Six tabourets, un bouillon qui mijote depuis la veille et des nouilles faites devant vous. Gyozas en entrée, '
    'glace au sésame noir pour finir. Version au miso pour les végétariens.'),
  ('Le bistrot est à nous : dîner entre inconnus', 'dinners-3', 'dinner', 'Maëlle Guérin',
    'mon+1', '20:00', '3h', 22, 9, 16, 'verified',
    'Nantes', 'L’ancien café des Marins', '11 quai de la Fosse', 47.2113, -1.5627,
    'Un ami me prête sa salle le soir de fermeture. On change de place à chaque plat, avec une seule règle : '
    'personne ne parle de son travail avant le dessert.'),
  ('Brunch sans réveil à la Guillotière', 'dinners-5', 'dinner', 'Samia Haddad',
    'sun+1', '11:30', '3h', 16, 9, 12, '',
    'Lyon', 'Chez Samia', '24 rue Sébastien-Gryphe', 45.7527, 4.8437,
    'Crêpes mille trous au miel, œufs à la tomate, pain encore chaud et café à volonté. Les journaux traînent sur '
    'la table et personne ne regarde l’heure.'),
  ('Le cassoulet de trois jours de Bernard', 'dinners-4', 'dinner', 'Bernard Pujol',
    'sat+1', '12:30', '4h', 24, 7, 12, '',
    'Castelnaudary', 'Chez Bernard', '7 quai du Port', 43.3141, 1.9506,
    'Un jour pour tremper, un jour pour cuire, un jour pour recuire. La croûte est cassée sept fois, vous pourrez '
    'compter. Promenade digestive le long du canal du Midi.'),
  ('Soupe hmong et nems de ma grand-mère', 'dinners-6', 'dinner', 'Maïa Siong',
    'sun+2', '12:00', '3h', 14, 6, 14, '',
    'Cayenne', 'Le carbet de Maïa', '48 rue Lallouette', 4.9388, -52.3283,
    'Ma grand-mère descend de Cacao avec ses herbes et sa marmite. On roule les nems tous ensemble, puis elle sert '
    'la soupe et raconte son arrivée en Guyane.'),
  ('Tartes flambées au four du jardin', 'dinners-1', 'dinner', 'Mathilde Kieffer',
    'fri+2', '19:00', '3h30m', 17, 13, 22, '',
    'Strasbourg', 'Le jardin de Mathilde', '60 rue Boecklin', 48.6021, 7.7787,
    'Elles sortent du four à bois toutes les trois minutes et se mangent avec les doigts. Nature, gratinée, au '
    'munster, puis aux pommes. On s’arrête quand vous le demandez.'),
  ('Mâchon du matin, comme les canuts', 'dinners-2', 'dinner', 'Robert Chavanne',
    'sat+2', '09:00', '3h', 21, 5, 10, '',
    'Lyon', 'Chez Robert', '5 rue du Mail', 45.7763, 4.8334,
    'Grattons, saucisson chaud, tablier de sapeur et un pot de beaujolais, à neuf heures du matin. Quarante ans de '
    'charcuterie derrière moi : venez à jeun.'),
  ('Couscous de famille, roulé à la main', 'dinners-4', 'dinner', 'Farida Amrani',
    'fri+3', '20:00', '3h', 18, 8, 14, '',
    'Montreuil', 'Chez Farida', '19 rue de Vincennes', 48.8541, 2.4368,
    'La semoule passe trois fois à la vapeur, comme à Tizi Ouzou. Sept légumes, agneau ou pois chiches, puis thé à '
    'la menthe et makrouts. Apportez une boîte pour les restes.'),
  ('Voulé sur la plage de Sakouli', 'dinners-3', 'dinner', 'Anli Madi',
    'sat+3', '16:00', '5h', 12, 14, 30, '',
    'Bandrélé', 'Sous le grand baobab', 'Plage de Sakouli', -12.8885, 45.2114,
    'Brochettes, bananes vertes et manioc grillés sur le sable noir. On étend les nattes, on se baigne entre deux '
    'fournées et on reste jusqu’aux dernières braises.'),
  ('Brunch normand dans l’ancien pressoir', 'dinners-5', 'dinner', 'Hélène Lemarchand',
    'sun+3', '11:00', '3h', 20, 4, 16, '',
    'Beuvron-en-Auge', 'Le pressoir', '3 route des Forges-de-Clermont', 49.1887, -0.0441,
    'Œufs du poulailler, teurgoule, brioche et crème de la ferme d’à côté. Tout vient de moins de cinq kilomètres, '
    'sauf le café.'),
  ('Raviolis du Sichuan, à plier et à dévorer', 'dinners-6', 'workshop', 'Lin Fabre',
    'thu+4', '19:00', '3h', 23, 2, 8, '',
    'Lyon', 'Chez Lin', '13 rue Passet', 45.7549, 4.8411,
    'Trois farces, trois pliages et une huile pimentée dont je donne enfin la recette. Les plus réussis sont pour '
    'la photo, les autres sont tout aussi bons.'),
  ('Aligot au buron, à la lampe à pétrole', 'dinners-2', 'dinner', 'Firmin Valadier',
    'sat+4', '19:00', '4h', 25, 6, 18, '',
    'Laguiole', 'Le buron de Firmin', 'Route d’Aubrac', 44.6724, 2.8893,
    'Ni électricité ni réseau, mais un chaudron et de la tome fraîche. Chacun file l’aligot à son tour ; le record '
    'de la maison est à un mètre quatre-vingts.');
