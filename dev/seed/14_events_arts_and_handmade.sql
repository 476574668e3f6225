insert into demo.events values
  ('Traboules secrètes, avec une enfant du quartier', 'arts-1', 'culture', 'Agathe Rivoire',
    'sun', '10:30', '2h', 8, 13, 15, '',
    'Lyon', 'Devant la cathédrale', 'Place Saint-Jean', 45.7609, 4.8267,
    'J’ai joué à cache-cache dans ces cours et j’en connais encore les habitants. Neuf traboules, deux escaliers '
    'Renaissance et un puits oublié. On y parle bas.'),
  ('Cinéma sur un drap, dans la cour', 'arts-5', 'culture', 'Zoé Lambert',
    'fri', '21:00', '2h30m', 0, 28, 35, 'featured',
    'Paris', 'La cour des ateliers', '37 bis rue de Montreuil', 48.8506, 2.3868,
    'Six courts métrages tournés par des amis, présentés par ceux qui les ont faits. Transats, couvertures et '
    'pop-corn à la casserole. Le public remet une palme en carton.'),
  ('Aquarelle au bord de l’Epte', 'arts-6', 'workshop', 'Colette Vasseur',
    'sat+1', '14:00', '3h', 22, 6, 8, '',
    'Giverny', 'Le jardin de la maison bleue', '53 rue Claude-Monet', 49.0762, 1.5311,
    'Trois couleurs, beaucoup d’eau et des reflets qui ne tiennent pas en place. Je prête tout le matériel. La '
    'serre nous abrite en cas d’averse.'),
  ('Façades Art nouveau, le nez en l’air', 'arts-3', 'culture', 'Pauline Thiriet',
    'sun+1', '14:30', '2h', 6, 9, 18, '',
    'Nancy', 'Devant la villa Majorelle', '1 rue Louis-Majorelle', 48.6855, 6.1639,
    'Ombelles en fer forgé, vitraux et poignées en forme de libellule. Une promenade de trois kilomètres qui finit '
    'dans ma cage d’escalier, datée de 1904.'),
  ('Vernissage dans mon couloir', 'arts-4', 'culture', 'Valérie Masson',
    'thu+1', '18:30', '3h', 0, 17, 40, '',
    'Lyon', 'Le loft de Monplaisir', '71 avenue des Frères-Lumière', 45.7455, 4.8668,
    'Quatorze mètres de murs prêtés à trois photographes du quartier. Ils seront là pour raconter leurs images, un '
    'verre à la main.'),
  ('Films muets et piano improvisé', 'arts-5', 'culture', 'Blanche Aubert',
    'fri+2', '20:30', '2h', 9, 14, 25, '',
    'Lyon', 'Le salon de Blanche', '9 rue Vaubecour', 45.7541, 4.8269,
    'Lumière, Méliès et Max Linder sur le mur du salon. Je découvre les bobines en même temps que vous et je joue '
    'ce que je vois.'),
  ('Le tympan de Conques, figure par figure', 'arts-2', 'culture', 'Firmin Valadier',
    'sat+2', '17:00', '1h30m', 0, 7, 20, '',
    'Conques-en-Rouergue', 'Parvis de l’abbatiale', 'Place de l’Église', 44.5992, 2.3974,
    'Cent vingt-quatre personnages, dont quelques curieux cachés dans la bordure. Je prête des jumelles. L’enfer '
    'est, de loin, la partie la plus drôle.'),
  ('Peindre le port comme les Fauves', 'arts-6', 'workshop', 'Lou Castan',
    'sun+3', '10:00', '3h', 25, 4, 8, '',
    'Collioure', 'Plage Boramar', 'Boulevard du Boramar', 42.5271, 3.0851,
    'Une mer rose, un clocher vert : ici, c’est permis depuis 1905. Chevalets, gouaches et tabliers sont fournis. '
    'Savoir dessiner n’aide pas tellement.'),
  ('Hôtels particuliers du Marais, portes poussées', 'arts-1', 'culture', 'Irène Kowalski',
    'sat+3', '10:30', '2h30m', 10, 8, 14, '',
    'Paris', 'Métro Saint-Paul', '10 rue de Rivoli', 48.8553, 2.3606,
    'Six cours, deux jardins et quelques scandales du Grand Siècle, lus dans les lettres de Madame de Sévigné, '
    'sous ses propres fenêtres.'),
  ('Lire les vitraux comme une bande dessinée', 'arts-2', 'culture', 'Denis Bourreau',
    'sat+4', '14:30', '2h', 7, 3, 12, '',
    'Chartres', 'Devant le portail royal', '16 cloître Notre-Dame', 48.4474, 1.4868,
    'De bas en haut et de gauche à droite : une fois le sens trouvé, tout se raconte. Quatre verrières, et les '
    'boulangers et cordonniers qui les ont payées.'),
  ('Vos films de famille en super 8', 'arts-5', 'culture', 'Armand Leclercq',
    'sun+4', '17:00', '2h30m', 0, 5, 20, '',
    'Amiens', 'Chez Armand', '28 rue Motte', 49.8981, 2.3028,
    'Vous avez des bobines au grenier et plus de projecteur ? Le mien tourne toujours. On regarde les vacances des '
    'uns et des autres en mangeant des macarons.');

insert into demo.events values
  ('Atelier poterie : votre premier bol au tour', 'handmade-1', 'workshop', 'Maud Terrasse',
    'sat', '14:00', '3h', 32, 6, 6, '',
    'Lyon', 'L’atelier de Maud', '22 rue Leynaud', 45.7699, 4.8338,
    'Centrer, creuser, monter, rater, recommencer. Je cuis et j’émaille votre meilleure pièce, à récupérer trois '
    'semaines plus tard. Ongles courts conseillés.'),
  ('Raccommoder, et que ça se voie', 'handmade-5', 'workshop', 'Awa Koné',
    'wed', '18:30', '2h30m', 9, 6, 10, '',
    'Roubaix', 'L’entrepôt des Laines', '54 rue de l’Épeule', 50.6882, 3.1634,
    'Apportez un jean troué ou un pull mité. Avec des fils de couleur et trois points simples, l’accroc devient le '
    'plus bel endroit du vêtement.'),
  ('Un bouquet de fleurs séchées qui dure', 'handmade-6', 'workshop', 'Samia Haddad',
    'sat+1', '15:00', '2h', 26, 6, 10, 'featured',
    'Lyon', 'La verrière du fond de cour', '38 rue de la Thibaudière', 45.7501, 4.8452,
    'Immortelles, lin et monnaie-du-pape sèchent la tête en bas dans tout l’atelier. Vous choisissez, je montre la '
    'vrille, et vous repartez avec le bouquet et son pichet chiné.'),
  ('Cuisson raku au fond du jardin', 'handmade-3', 'workshop', 'Romain Isnard',
    'sun+1', '10:00', '6h', 38, 5, 8, '',
    'Saint-Quentin-la-Poterie', 'Le mas de Romain', '14 rue de la Fontaine', 44.0447, 4.4421,
    'On émaille deux pièces le matin et on les sort du four à mille degrés l’après-midi. Déjeuner compris. Vos '
    'vêtements, en coton, sentiront la fumée.'),
  ('Apprivoiser sa machine à coudre', 'handmade-5', 'workshop', 'Lin Fabre',
    'tue+2', '18:30', '3h', 15, 4, 6, '',
    'Lyon', 'Chez Lin', '13 rue Passet', 45.7549, 4.8411,
    'Elle dort dans son carton depuis deux ans ? Amenez-la. Canette, tension, marche arrière, et une pochette en '
    'chutes de soie lyonnaise pour finir.'),
  ('Kintsugi : réparer un bol avec de l’or', 'handmade-2', 'workshop', 'Yuki Marchand',
    'sun+2', '14:00', '3h', 35, 5, 6, '',
    'Paris', 'Chez Yuki', '52 rue de Belleville', 48.8734, 2.3811,
    'Venez avec la tasse cassée que vous n’arrivez pas à jeter, ou cassez l’une des miennes. Un travail lent, '
    'accompagné de thé grillé.'),
  ('Couronnes de fleurs et colliers de jasmin', 'handmade-6', 'workshop', 'Zaïna Abdou',
    'sat+3', '09:00', '2h30m', 8, 5, 12, '',
    'Mamoudzou', 'La cour de Zaïna', '20 rue du Commerce', -12.7838, 45.2281,
    'Jasmin, ylang et patchouli sont cueillis à l’aube. Ma tante montre comment on les enfile pour les grands '
    'mariages. Vos mains sentiront bon jusqu’au soir.'),
  ('Peindre son bol à prénom', 'handmade-4', 'workshop', 'Yann Kervella',
    'wed+3', '17:30', '2h', 18, 3, 10, '',
    'Quimper', 'L’appentis de Locmaria', '8 rue Jean-Baptiste-Bousquet', 47.9897, -4.1118,
    'Pour tous ceux qui n’ont jamais trouvé le leur sur le présentoir. Ma mère, trente ans peinteuse, enseigne la '
    'touche. Cuisson comprise.'),
  ('Tricot et papotage, mailles perdues acceptées', 'handmade-5', 'workshop', 'Aline Vuillermoz',
    'thu+4', '18:00', '2h30m', 0, 4, 12, '',
    'Besançon', 'Chez ma fille', '40 rue Battant', 47.2428, 6.0219,
    'Apportez votre ouvrage, ou repartez avec un début d’écharpe. J’ai des aiguilles pour tout le monde et de la '
    'laine pour dix ans.'),
  ('Modeler une tasse, sans tour ni moule', 'handmade-3', 'workshop', 'Maud Terrasse',
    'mon+4', '19:00', '2h', 24, 1, 8, '',
    'Lyon', 'L’atelier de Maud', '22 rue Leynaud', 45.7699, 4.8338,
    'Une boule de grès, deux pouces et une anse à faire tenir. Elle sera un peu de travers, et vous ne boirez plus '
    'dans aucune autre.');
