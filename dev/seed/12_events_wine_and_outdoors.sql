insert into demo.events values
  ('Déjeuner vigneron au pied des coteaux', 'wine-1', 'dinner', 'Thibault Morey',
    'sat', '12:30', '4h', 34, 14, 14, '',
    'Beaune', 'La cabotte de l’oncle Jean', '45 route de Bouze', 47.0281, 4.8224,
    'Œufs en meurette, jambon persillé et quatre vins des parcelles que l’on voit depuis la table. Mon oncle '
    'explique pourquoi un simple muret change tout.'),
  ('Dégustation à l’aveugle dans une cave voûtée', 'wine-5', 'workshop', 'Margot Descombes',
    'thu', '19:30', '2h30m', 24, 9, 12, '',
    'Lyon', 'La cave de Margot', '16 rue du Bœuf', 45.7632, 4.8268,
    'Morgon ou fleurie ? Les bouteilles sont dans des chaussettes et personne n’a besoin de vocabulaire. On goûte, '
    'on parie, on se trompe. Rosette et saint-marcellin sur le tonneau.'),
  ('Comté de 8 à 36 mois et vin jaune', 'wine-6', 'dinner', 'Aline Vuillermoz',
    'sun', '17:00', '2h', 19, 7, 12, '',
    'Arbois', 'Chez Aline', '21 rue de Courcelles', 46.9062, 5.7712,
    'Cinq meules de la même fruitière, à cinq âges. Vingt ans passés en cave d’affinage m’ont appris à les '
    'raconter. Avec des noix, du pain et un clavelin.'),
  ('Balade dans les vignes des Pierres dorées', 'wine-2', 'outdoor', 'Margot Descombes',
    'sun+1', '10:00', '5h', 18, 12, 18, 'featured',
    'Theizé', 'Devant le château de Rochebonne', 'Place de l’Église', 45.9397, 4.6168,
    'Huit kilomètres entre murets ocre et rangs de gamay, avec deux haltes chez des amis vignerons. Casse-croûte '
    'compris. Covoiturage possible depuis Gorge-de-Loup.'),
  ('Œnologie sans chichis : les vins nature', 'wine-3', 'workshop', 'Oscar Belin',
    'wed+1', '19:30', '2h30m', 22, 6, 10, '',
    'Paris', 'Chez Oscar', '14 rue Paul-Bert', 48.8522, 2.3848,
    'Un pétillant, un orange, deux rouges, et un intrus tout à fait classique à démasquer. Les sceptiques sont '
    'particulièrement bienvenus.'),
  ('Rieslings et kougelhopf sur le Schoenenbourg', 'wine-4', 'outdoor', 'Mathilde Kieffer',
    'sat+1', '15:00', '3h', 20, 8, 14, '',
    'Riquewihr', 'Sous le Dolder', 'Rue du Général-de-Gaulle', 48.1671, 7.2956,
    'On grimpe dans le grand cru, un verre autour du cou. Chaque vin se goûte sur le sol qui l’a vu pousser, avec '
    'une tranche de kougelhopf au lard.'),
  ('Le tour du marché, puis tout sur la table', 'wine-6', 'dinner', 'Robert Chavanne',
    'sun+2', '10:00', '4h', 23, 5, 8, '',
    'Lyon', 'Marché de la Croix-Rousse', '133 boulevard de la Croix-Rousse', 45.7743, 4.8279,
    'Je vous présente ma fromagère, mon volailler et la dame aux herbes. On remplit le panier, on monte chez moi '
    'et on déjeune de ce qu’on a trouvé. Les achats sont compris.'),
  ('Les vieux millésimes de mon père', 'wine-5', 'dinner', 'Simon Lacaze',
    'sat+2', '19:00', '4h', 65, 6, 8, 'verified',
    'Saint-Émilion', 'La maison de famille', '9 rue de la Petite-Fontaine', 44.8921, -0.1561,
    'Il gardait tout pour une grande occasion, et j’ai décidé que ce serait vous. Cinq bouteilles de 1985 à 2005, '
    'avec une entrecôte grillée aux sarments.'),
  ('Sancerre et crottins, en haut de la côte', 'wine-1', 'outdoor', 'Noël Raimbault',
    'sat+3', '11:00', '3h', 16, 4, 16, '',
    'Sancerre', 'La loge de vigne', 'Route de Chavignol', 47.3338, 2.8231,
    'Silex, caillottes, terres blanches : trois cailloux dans la main et trois verres pour sentir la différence. '
    'Les chèvres de ma sœur fournissent le reste.'),
  ('Champagnes de famille, dans la cour du pressoir', 'wine-3', 'workshop', 'Constance Gobillard',
    'sun+3', '15:30', '2h30m', 29, 7, 12, '',
    'Hautvillers', 'La cour de Constance', '34 rue de Bacchus', 49.0821, 3.9462,
    'Deux hectares et trois générations. Vous verrez un dégorgement à la volée, puis vous doserez vous-même votre '
    'flûte, du brut nature au demi-sec.'),
  ('Jambon, brebis et piment à la ferme', 'wine-6', 'dinner', 'Maite Etcheverry',
    'sat+4', '11:30', '3h', 21, 3, 15, '',
    'Espelette', 'La ferme de mes parents', 'Karrika Nagusia', 43.3408, -1.4474,
    'Visite du séchoir, leçon de découpe, puis tout le monde à table. Le fromage se mange avec de la confiture de '
    'cerises noires et un verre d’irouléguy.');

insert into demo.events values
  ('Deux nuits de bivouac dans le Vercors', 'outdoors-6', 'outdoor', 'Élise Mermillod',
    'fri+1', '16:00', '48h', 45, 6, 8, 'featured verified',
    'Gresse-en-Vercors', 'Parking du village', 'Route du Grand-Veymont', 44.9017, 5.5669,
    E'Trois jours sur les hauts plateaux, de source en source, parmi les bouquetins. Comptez quinze kilomètres et '
    '700 mètres de dénivelé par jour.\n\nTentes et repas sont fournis. Apportez un duvet chaud, de bonnes chaussures et '
    'deux litres d’eau. Par mauvais temps, on dort en cabane.'),
  ('Randonnée des cabornes dans les monts d’Or', 'outdoors-2', 'outdoor', 'Gaspard Vial',
    'sun', '09:30', '5h', 0, 12, 16, '',
    'Saint-Cyr-au-Mont-d’Or', 'Arrêt du bus 20', 'Place de la République', 45.8149, 4.8188,
    'Douze kilomètres de sentiers et de cabanes en pierre sèche, à une demi-heure de Bellecour. Allure de '
    'conversation. Chacun porte son pique-nique.'),
  ('Kayak entre les îles du golfe', 'outdoors-5', 'sport', 'Erwan Le Goff',
    'sat', '10:00', '4h', 27, 7, 8, '',
    'Arradon', 'Cale de la Pointe', 'Rue de la Pointe', 47.6151, -2.8292,
    'On part avec la marée et on revient avec elle, après une halte sur l’île d’Arz. Kayaks, gilets et combinaisons '
    'sont prêtés. Il faut savoir nager.'),
  ('Mafate au lever du jour, depuis le Maïdo', 'outdoors-3', 'outdoor', 'Ludovic Payet',
    'wed', '05:30', '5h', 8, 6, 10, '',
    '97460', 'Belvédère du Maïdo', 'Route forestière du Maïdo', -21.0689, 55.3877,
    'Il faut arriver avant les nuages. Deux heures de marche sur le rempart, puis café coulé et gâteau patate face '
    'au cirque. Il fait froid là-haut, vraiment.'),
  ('Mille marches : Lyon par ses escaliers', 'outdoors-1', 'outdoor', 'Tiago Moreira',
    'tue+1', '18:30', '2h30m', 0, 15, 20, '',
    'Lyon', 'Devant la gare Saint-Paul', 'Place Saint-Paul', 45.7661, 4.8272,
    'Deux collines, sept montées et un panorama à chaque palier. On attend toujours le dernier. L’arrivée se fait, '
    'par un heureux hasard, devant un glacier.'),
  ('Rochers et platières de Fontainebleau', 'outdoors-4', 'outdoor', 'Oscar Belin',
    'sun+1', '09:45', '6h', 4, 11, 18, '',
    'Bois-le-Roi', 'Sortie de la gare', 'Place de la Gare', 48.4753, 2.6919,
    'Seize kilomètres de gare à gare, entre sable blanc, pins et chaos de grès. On met parfois les mains. La '
    'participation paie le goûter.'),
  ('Les calanques de Piana à la pagaie', 'outdoors-5', 'sport', 'Ghjuvan Luciani',
    'sat+2', '09:00', '4h', 30, 3, 6, '',
    'Piana', 'Marine de Ficaghjola', 'Route de Ficaghjola', 42.2521, 8.6262,
    'Les falaises rouges vues d’en bas, et deux grottes où les bateaux n’entrent pas. Le matériel et le '
    'casse-croûte sont fournis. Sortie par mer calme seulement.'),
  ('Trois volcans avant le déjeuner', 'outdoors-2', 'outdoor', 'Lucien Chabrol',
    'sun+2', '08:30', '4h30m', 5, 8, 14, '',
    'Orcines', 'Parking des Goules', 'Route de Limoges', 45.8041, 2.9871,
    'Le Pariou, les Goules et le Sarcoui avec un professeur de sciences à la retraite. On descend dans un cratère, '
    'et il n’y a pas d’interrogation à la fin.'),
  ('La Sainte-Victoire à l’heure dorée', 'outdoors-3', 'outdoor', 'Romain Isnard',
    'thu+2', '14:30', '5h', 0, 9, 12, '',
    'Vauvenargues', 'Parking des Venturiers', 'Route départementale 10', 43.5549, 5.5741,
    'Montée régulière jusqu’au prieuré, thé à la Croix de Provence, descente dans la lumière de Cézanne. Glissez '
    'une frontale dans le sac.'),
  ('Feu de camp et télescope sur le causse', 'outdoors-6', 'outdoor', 'Céleste Delpech',
    'sat+3', '21:00', '4h', 9, 10, 20, '',
    'Gramat', 'Le pré de Céleste', 'Route de Reilhac', 44.7012, 1.7201,
    'L’un des ciels les plus noirs de France est au-dessus de mon pré. Planètes et nébuleuses à l’oculaire, soupe '
    'et guimauves près du feu. On peut planter sa tente.'),
  ('Randonnée à Gavarnie, par le sentier des bergers', 'outdoors-1', 'outdoor', 'Bernard Pujol',
    'sun+3', '08:30', '7h', 7, 5, 10, '',
    'Gavarnie-Gèdre', 'Devant l’église', 'Chemin du Cirque', 42.7318, -0.0094,
    'On laisse la foule au fond de la vallée pour passer par le plateau de Bellevue. Cinq cents mètres de dénivelé '
    'et des jumelles pour les isards.'),
  ('Descente de la Saône en canoë', 'outdoors-5', 'sport', 'Gaspard Vial',
    'sat+4', '10:00', '3h', 20, 4, 10, '',
    'Lyon', 'Ponton de l’île Barbe', 'Quai Paul-Sédallian', 45.7962, 4.8318,
    'De l’île Barbe à ma péniche, en passant sous tous les ponts. La ville n’a pas la même tête au ras de l’eau. '
    'Gilets et bidons fournis, café à l’arrivée.'),
  ('Crêtes des Vosges et repas marcaire', 'outdoors-4', 'outdoor', 'Pauline Thiriet',
    'sun+4', '09:00', '7h', 22, 2, 12, '',
    'La Bresse', 'Au pied du Hohneck', 'Route des Crêtes', 48.0371, 7.0041,
    'Chaumes, lacs et, avec un peu de chance, des chamois. Le prix comprend la tourte et le munster à la '
    'ferme-auberge. Le retour est en descente, heureusement.');
