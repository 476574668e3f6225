insert into demo.events values
  ('Huit kilomètres sur les berges, sans chrono', 'sport-5', 'sport', 'Jade Nguyen',
    'tue', '19:00', '1h15m', 0, 16, 25, '',
    'Lyon', 'Sous le pont de la Guillotière', 'Quai Claude-Bernard', 45.7563, 4.8401,
    'Deux groupes, dont un où l’on peut raconter sa journée en courant. Demi-tour au parc de Gerland. Les sacs '
    'voyagent dans mon vélo cargo.'),
  ('Pétanque à la mêlée, sous les platanes', 'sport-6', 'sport', 'Romain Isnard',
    'sat', '15:00', '4h', 5, 20, 32, '',
    'Cucuron', 'Au bord du bassin', 'Place de l’Étang', 43.7744, 5.4391,
    'Les doublettes changent à chaque partie, si bien que tout le monde joue une fois avec le champion. Boules '
    'prêtées, sirop d’orgeat offert.'),
  ('La Loire à vélo, de guinguette en château', 'sport-2', 'sport', 'Denis Bourreau',
    'sun', '09:30', '6h', 6, 9, 14, '',
    'Tours', 'Au pied du pont Wilson', 'Place Anatole-France', 47.3972, 0.6861,
    'Cinquante kilomètres tout plats, aller et retour jusqu’à Amboise. N’importe quel vélo convient. J’emporte les '
    'rustines et les rillettes.'),
  ('Les monts du Lyonnais par les petits cols', 'sport-1', 'sport', 'Rémi Jacquet',
    'sat+1', '08:30', '4h30m', 0, 8, 12, '',
    'Lyon', 'Devant la gare de Vaise', 'Place de Paris', 45.7801, 4.8045,
    'Soixante-dix kilomètres et trois cols, avec regroupement à chaque sommet. Arrêt brioche à Yzeron. Casque '
    'obligatoire, jambes rasées facultatives.'),
  ('Paris à vélo, quand tout le monde dort', 'sport-3', 'sport', 'Ilyes Mansour',
    'fri+1', '23:00', '3h', 0, 21, 30, '',
    'Paris', 'Au pied de la colonne', 'Place de la Bastille', 48.8532, 2.3691,
    'Vingt-cinq kilomètres de boulevards vides et de ponts éclairés, à allure tranquille. Lumières à l’avant et à '
    'l’arrière exigées. Chocolat chaud au Trocadéro.'),
  ('Boule lyonnaise : le clos ouvre ses portes', 'sport-6', 'sport', 'Robert Chavanne',
    'wed+2', '18:00', '3h', 4, 10, 24, '',
    'Lyon', 'Le clos Jouve', '16 boulevard de la Croix-Rousse', 45.7736, 4.8214,
    'Plus grosse que la pétanque, et on prend son élan. Les anciens du clos vous montrent comment pointer, puis '
    'on joue le pot de blanc en onze points.'),
  ('Premier trail, sur le sentier des douaniers', 'sport-5', 'sport', 'Nolwenn Briand',
    'sun+2', '09:30', '2h', 3, 7, 15, '',
    'Perros-Guirec', 'Plage de Trestraou', 'Boulevard Joseph-Le-Bihan', 48.8157, -3.4551,
    'Dix kilomètres dans le granit rose. On marche dans les montées et on s’arrête pour les photos. Far aux '
    'pruneaux à l’arrivée.'),
  ('Les gorges de la Nesque, chacun à son rythme', 'sport-4', 'sport', 'Élise Mermillod',
    'sat+3', '09:00', '5h', 12, 6, 12, '',
    'Villes-sur-Auzon', 'Devant la fontaine', 'Place du 8-Mai', 44.0569, 5.2342,
    'Vingt kilomètres de montée douce, en balcon, avec le Ventoux en face. Une camionnette suit avec l’eau, le '
    'déjeuner et une place pour les fatigués.'),
  ('Gravel entre pins et océan', 'sport-2', 'sport', 'Simon Lacaze',
    'sun+3', '09:00', '5h', 8, 3, 10, '',
    'Lacanau', 'Devant l’ancienne gare', 'Avenue de la Libération', 44.9791, -1.0781,
    'Soixante kilomètres de pistes forestières, avec un peu de sable pour rire. Pneus de 38 au minimum. Huîtres au '
    'bord du lac sur le retour.'),
  ('Footing et chouquettes aux Buttes-Chaumont', 'sport-5', 'sport', 'Zoé Lambert',
    'sun+4', '09:30', '1h30m', 0, 4, 20, '18-35',
    'Paris', 'Entrée principale du parc', 'Place Armand-Carrel', 48.8825, 2.3824,
    'Deux tours de parc pour ceux qui s’y remettent, trois pour les autres. Le bilan calorique de la matinée est '
    'rigoureusement nul.');

insert into demo.events values
  ('Yoga du matin au bord du lac', 'wellbeing-3', 'sport', 'Élise Mermillod',
    'sun', '08:30', '1h30m', 10, 11, 16, 'featured',
    'Annecy', 'Le ponton des Marquisats', '29 rue des Marquisats', 45.8931, 6.1351,
    'Une heure de postures douces face aux montagnes, avant le premier pédalo. Tapis, plaids et tisane sont '
    'fournis. Le hangar à bateaux nous accueille s’il fait froid.'),
  ('Qi gong sous les grands arbres', 'wellbeing-6', 'sport', 'Lin Fabre',
    'sat', '09:30', '1h', 0, 13, 25, '',
    'Lyon', 'Parc de la Cerisaie', '25 rue Chazière', 45.7768, 4.8152,
    'Les huit pièces de brocart, comme mon père les pratique chaque matin. Debout, en tenue de ville et à tout '
    'âge.'),
  ('Cérémonie du thé pour six personnes', 'wellbeing-5', 'culture', 'Yuki Marchand',
    'sat+1', '16:00', '1h30m', 20, 4, 6, 'verified',
    'Paris', 'Chez Yuki', '52 rue de Belleville', 48.8734, 2.3811,
    'Quatre tatamis et demi, le bruit de l’eau et une pâtisserie faite le matin. Je vous guide à chaque geste. '
    'Apportez des chaussettes blanches.'),
  ('Méditer quand on ne tient pas en place', 'wellbeing-1', 'workshop', 'Maud Terrasse',
    'mon+1', '19:00', '1h15m', 6, 7, 12, '',
    'Lyon', 'La mezzanine de l’atelier', '22 rue Leynaud', 45.7699, 4.8338,
    'Cinq exercices de cinq minutes, assis, debout et en marchant. Ni encens ni jargon, et le droit de se gratter '
    'le nez.'),
  ('Bain de forêt en Brocéliande', 'wellbeing-6', 'outdoor', 'Nolwenn Briand',
    'sat+2', '10:00', '3h', 12, 6, 10, '',
    'Paimpont', 'Devant l’abbaye', 'Esplanade de Brocéliande', 48.0189, -2.1712,
    'Deux kilomètres en trois heures : c’est dire si l’on prend son temps. On écoute, on touche, on s’allonge sous '
    'les hêtres. Personne n’est tenu d’enlacer un arbre.'),
  ('Sieste sonore aux bols chantants', 'wellbeing-2', 'other', 'Yanelis Bruno',
    'sun+2', '14:30', '1h15m', 11, 8, 14, '',
    'Nice', 'L’atelier du port', '18 rue Bonaparte', 43.7003, 7.2828,
    'Un matelas, un masque sur les yeux et une heure de vibrations. S’endormir est un compliment, ronfler est '
    'pardonné.'),
  ('Tisanes et massage des mains', 'wellbeing-5', 'workshop', 'Valérie Masson',
    'thu+3', '19:00', '2h', 13, 3, 8, '',
    'Caluire-et-Cuire', 'La véranda de ma sœur', '48 rue Pierre-Brunier', 45.7871, 4.8331,
    'On goûte six plantes du jardin, on compose son mélange, puis on apprend dix gestes pour les mains fatiguées '
    'par le clavier.'),
  ('Respirer face au lagon', 'wellbeing-4', 'other', 'Anaëlle Hoarau',
    'sun+3', '06:30', '1h30m', 0, 9, 20, '',
    'Saint-Leu', 'Sous les filaos', 'Rue de la Compagnie-des-Indes', -21.1701, 55.2868,
    'Étirements et respiration lente, les pieds dans le sable, avant la chaleur. Ceux qui veulent finissent dans '
    'l’eau. Apportez un paréo et un fruit à partager.');
