-- +goose Up
-- +goose StatementBegin
INSERT INTO articles (id, category, language, title, body_markdown, is_published, updated_at)
SELECT id::uuid, category, language, title, body_markdown, true, '2027-01-10 00:00:00+00'
FROM (VALUES
('9183646a-ffde-4ca6-90b0-a319d2f07ff1', 'sell', 'en', 'Selling your car: the papers, step by step', $body$A private sale takes four documents and one online declaration.

## Before the sale

- **Roadworthiness test** (*contrôle technique*). If the car is over 4 years old and the buyer is a private person, the report must be under **6 months** old. If a retest was ordered, sell within its 2-month period. A dealer does not need one.
- **Certificate of administrative status** (*certificat de situation administrative*), under **15 days** old. It is free on HistoVec.

## On the day

1. Fill in two copies of the transfer certificate, **Cerfa 15776**, and keep one each.
2. Strike through the registration certificate, write "Vendu le" with the date and time, and sign it.
3. Hand over the papers and the keys once you are sure of the payment.

## Afterwards

Declare the sale on France Titres (ANTS) within **15 days**, and give the buyer the transfer code (*code de cession*). The buyer has **one month** to register the car. Tell your insurer too.

## Official links

- [Selling or giving away a vehicle](https://www.service-public.fr/particuliers/vosdroits/F1707)
- [HistoVec](https://histovec.interieur.gouv.fr)
- [France Titres](https://immatriculation.ants.gouv.fr)$body$),

('c3ba91b9-0ab7-481d-a157-e227ccedd33d', 'sell', 'fr', 'Vendre sa voiture : les papiers, étape par étape', $body$Une vente entre particuliers demande quatre documents et une déclaration en ligne.

## Avant la vente

- **Contrôle technique.** Si la voiture a plus de 4 ans et que l’acheteur est un particulier, le procès-verbal doit dater de moins de **6 mois**. En cas de contre-visite, vendez dans son délai de 2 mois. Il n’est pas exigé pour une vente à un professionnel.
- **Certificat de situation administrative** de moins de **15 jours**. Il est gratuit sur HistoVec.

## Le jour de la vente

1. Remplissez le certificat de cession, **Cerfa 15776**, en deux exemplaires : un pour chacun.
2. Barrez la carte grise, écrivez « Vendu le » avec la date et l’heure, et signez.
3. Remettez les papiers et les clés une fois le paiement assuré.

## Ensuite

Déclarez la vente sur France Titres (ANTS) dans les **15 jours** et donnez le code de cession à l’acheteur. Il a **un mois** pour immatriculer la voiture. Prévenez aussi votre assureur.

## Liens officiels

- [Vendre ou donner son véhicule](https://www.service-public.fr/particuliers/vosdroits/F1707)
- [HistoVec](https://histovec.interieur.gouv.fr)
- [France Titres](https://immatriculation.ants.gouv.fr)$body$),

('e370748b-99f3-4c00-9977-ae99c2129b52', 'sell', 'en', 'Repair before you sell or return a lease?', $body$A small repair often costs less than what a buyer or a lessor deducts for it. A large one may not. Get a price first, then compare.

## Before a sale

- Start with what shows in a photo: a scuffed bumper, a dented door, a chipped windscreen.
- A light scratch may only need polishing, and a small dent with intact paint can often be removed without repainting.
- Keep the invoice, and tell the buyer about past damage. Hiding a defect can undo the sale.

## Before a lease return

1. Ask the lessor for its **wear guide**, which says what counts as normal wear and what it charges for.
2. Check the washed car in daylight, about two months ahead, so that there is time to book a repair.
3. On the day, photograph every panel, and read the inspection report before you sign. Write any disagreement on it.

A leased car belongs to the lessor: you cannot sell it before exercising the purchase option.

## Official links

- [Selling or giving away a vehicle](https://www.service-public.fr/particuliers/vosdroits/F1707)
- [HistoVec: a car’s history, to share with a buyer](https://histovec.interieur.gouv.fr)$body$),

('8a331158-8936-40d5-aa62-130f4fa26730', 'sell', 'fr', 'Réparer avant de vendre ou de rendre une LOA ?', $body$Une petite réparation coûte souvent moins cher que la décote d’un acheteur ou les frais d’un loueur. Une grosse, pas toujours. Obtenez un prix, puis comparez.

## Avant une vente

- Commencez par ce qui se voit en photo : pare-chocs frotté, portière enfoncée, impact sur le pare-brise.
- Un lustrage peut suffire pour une rayure légère, et une petite bosse à la peinture intacte part souvent sans repeindre.
- Gardez la facture et signalez les dégâts passés à l’acheteur. Cacher un défaut peut faire annuler la vente.

## Avant une restitution

1. Demandez au loueur son **guide d’usure** : il dit ce qui relève de l’usure normale et ce qui est facturé.
2. Inspectez la voiture lavée, en plein jour, environ deux mois avant, pour avoir le temps de la faire réparer.
3. Le jour venu, photographiez chaque élément et lisez le procès-verbal avant de signer. Notez-y tout désaccord.

Une voiture en LOA appartient au loueur : vous ne pouvez pas la vendre avant d’avoir levé l’option d’achat.

## Liens officiels

- [Vendre ou donner son véhicule](https://www.service-public.fr/particuliers/vosdroits/F1707)
- [HistoVec : l’historique à partager avec l’acheteur](https://histovec.interieur.gouv.fr)$body$),

('62d7edd4-dd68-4c8a-8116-2a06eed7af60', 'maintain', 'en', 'The roadworthiness test: when, and how to prepare', $body$The first *contrôle technique* is due in the **6 months before the car’s fourth anniversary**, then **every 2 years**. No summons is sent: the date is on your registration certificate.

## Check these first

- **Lights:** every bulb works, and no lens is broken.
- **Windscreen:** no crack in the driver’s view, and wipers that clear it.
- **Mirrors:** present, intact and firmly fixed.
- **Tyres:** at least 1.6 mm of tread, with no cut or bulge.
- **Bodywork:** no sharp edge or loose part. A scratch or a plain dent does not fail the test.

## The three results

- **Minor defects:** you pass, and should repair them.
- **Major defects:** repair them and return for a retest within **2 months**.
- **Critical defects:** the car may be driven only until midnight that day, and needs a retest within 2 months.

## Official links

- [The roadworthiness test](https://www.service-public.fr/particuliers/vosdroits/F2878)
- [Manufacturers’ recalls](https://rappel.conso.gouv.fr)$body$),

('c549ca16-7785-4dcf-a169-6f9dadd290ae', 'maintain', 'fr', 'Contrôle technique : quand, et comment le préparer', $body$Le premier contrôle technique a lieu dans les **6 mois avant le quatrième anniversaire** de la voiture, puis **tous les 2 ans**. Aucune convocation n’est envoyée : la date figure sur la carte grise.

## À vérifier avant

- **Éclairage :** toutes les ampoules fonctionnent et aucune optique n’est cassée.
- **Pare-brise :** pas de fissure dans le champ de vision, et des essuie-glaces efficaces.
- **Rétroviseurs :** présents, intacts et bien fixés.
- **Pneus :** au moins 1,6 mm de sculpture, sans coupure ni hernie.
- **Carrosserie :** ni arête coupante ni pièce mal fixée. Une rayure ou une simple bosse n’entraîne pas de contre-visite.

## Les trois résultats

- **Défaillances mineures :** le contrôle est favorable, mais réparez-les.
- **Défaillances majeures :** réparez et passez une contre-visite sous **2 mois**.
- **Défaillances critiques :** la voiture ne peut rouler que jusqu’à minuit, et la contre-visite a lieu sous 2 mois.

## Liens officiels

- [Le contrôle technique](https://www.service-public.fr/particuliers/vosdroits/F2878)
- [Les rappels des constructeurs](https://rappel.conso.gouv.fr)$body$),

('33d72cd9-3b32-48be-b5ec-30172fbf2335', 'maintain', 'en', 'Your rights at the body shop', $body$## You choose the repairer

After a claim, your insurer may suggest a shop, but must tell you that the choice is yours (Code des assurances, L211-5-1). It cannot forbid you to assign the payout to that shop, which can spare you paying in advance. Your deductible remains due.

## Before the work

- The shop must display its hourly rates **including tax**.
- It must offer you **reused parts** for eligible categories, which include many body panels and lamps.
- A signed quote (*devis*) is a contract. **Extra work needs your consent.**

Galbe’s figure is an estimate from your photos. The repairer confirms the final price.

## When you collect the car

1. Look at the repair in daylight, from several angles, and compare the colour with the next panel.
2. Keep the itemised invoice: it is your proof for any warranty claim.
3. Ask how long to wait before washing fresh paint.

If something is wrong, write to the shop first. If that fails, its consumer mediator is free of charge.

## Official links

- [SignalConso: report a problem](https://signal.conso.gouv.fr)
- [Institut national de la consommation](https://www.inc-conso.fr)$body$),

('3df376a5-e98e-4cb4-b59e-7d149a76e2dd', 'maintain', 'fr', 'Vos droits chez le carrossier', $body$## Vous choisissez le réparateur

Après un sinistre, votre assureur peut conseiller un atelier, mais doit vous dire que le choix vous revient (Code des assurances, L211-5-1). Il ne peut pas interdire la cession de créance, qui peut vous éviter d’avancer les frais. La franchise reste due.

## Avant les travaux

- L’atelier doit afficher ses taux horaires **TTC**.
- Il doit vous proposer des **pièces de réemploi** pour les catégories concernées, dont de nombreux éléments de carrosserie et optiques.
- Un devis signé est un contrat. **Tout travail supplémentaire exige votre accord.**

Le montant affiché par Galbe est une estimation d’après vos photos. Le réparateur confirme le prix final.

## En reprenant la voiture

1. Regardez la réparation en plein jour, sous plusieurs angles, et comparez la teinte avec l’élément voisin.
2. Gardez la facture détaillée : c’est votre preuve pour la garantie.
3. Demandez combien de temps attendre avant de laver la peinture neuve.

En cas de problème, écrivez d’abord à l’atelier. À défaut d’accord, son médiateur de la consommation est gratuit.

## Liens officiels

- [SignalConso : signaler un problème](https://signal.conso.gouv.fr)
- [Institut national de la consommation](https://www.inc-conso.fr)$body$),

('37d2a05d-e8d1-4c00-b339-81cec4fe4436', 'accident_report', 'en', 'Filling in the accident report with the other driver', $body$The *constat amiable* records the facts. Insurers decide fault mostly from its **ticked boxes and sketch**, so take your time.

## At the scene

1. Make the place safe first. If anyone is hurt, call **112**.
2. Use one form for two vehicles, with a ballpoint pen.
3. Copy the details from the licence and the insurer’s *Mémo Véhicule Assuré*, which replaced the green card in April 2024.
4. Tick only the boxes that describe what **you** were doing, and write how many you ticked.
5. Draw the road, the signs, each car’s direction and the point of impact.
6. Note any witness. If you disagree, say so under *Observations*.
7. Both sign, then separate the copies.

**Once it is signed, neither of you may change the front alone**, and the front prevails over the back.

## At home

Fill in the back, and send the report to your insurer within the contract’s deadline, which is at least **5 working days**.

## Official links

- [The accident report](https://www.service-public.fr/particuliers/vosdroits/F2149)
- [e-constat auto, the insurers’ official app](https://www.e-constat-auto.fr)$body$),

('eac98c0b-d7cc-4933-87e0-186a64b9fcdc', 'accident_report', 'fr', 'Remplir le constat amiable avec l’autre conducteur', $body$Le constat amiable décrit les faits. Les assureurs fixent les responsabilités surtout d’après les **cases cochées et le croquis** : prenez votre temps.

## Sur place

1. Sécurisez d’abord les lieux. S’il y a un blessé, appelez le **112**.
2. Utilisez un seul constat pour deux véhicules, au stylo à bille.
3. Recopiez les informations du permis et du Mémo Véhicule Assuré, qui a remplacé la carte verte en avril 2024.
4. Ne cochez que les cases qui décrivent **votre** manœuvre, et indiquez leur nombre.
5. Dessinez la route, la signalisation, le sens de chaque voiture et le point de choc.
6. Notez les témoins. En cas de désaccord, dites-le dans « Observations ».
7. Signez tous les deux, puis séparez les feuillets.

**Une fois signé, le recto ne peut plus être modifié par un seul conducteur**, et il l’emporte sur le verso.

## De retour chez vous

Remplissez le verso et envoyez le constat à votre assureur dans le délai du contrat, qui est d’au moins **5 jours ouvrés**.

## Liens officiels

- [Le constat amiable](https://www.service-public.fr/particuliers/vosdroits/F2149)
- [e-constat auto, l’application officielle des assureurs](https://www.e-constat-auto.fr)$body$),

('4c8b5ed4-dfff-4738-a51f-af032b8c80e6', 'accident_report', 'en', 'The other driver refuses to sign, or has left', $body$Signing the report is optional. **Stopping and giving one’s identity is mandatory.**

## If the driver refuses

- Do not insist, and never sign a version that you disagree with.
- Note the number plate, and photograph both cars where they stand.
- Ask witnesses for their names and phone numbers.
- Fill in a report alone, and mention the refusal under *Observations*.

## If the driver has left

- Write down whatever you saw: plate, make, colour, direction.
- Report it to the police or the gendarmerie, and send the receipt to your insurer.
- If your parked car was hit by someone unidentified, you get no malus. Whether the repair is paid depends on your cover.

## If you hit a parked car

Try to find its owner. Otherwise leave your details, tell the police, and inform your insurer. Driving away to escape liability is an offence.

In every case, tell your insurer within the contract’s deadline, which is at least **5 working days**.

## Official links

- [The accident report](https://www.service-public.fr/particuliers/vosdroits/F2149)
- [Fonds de Garantie, for uninsured or unknown drivers](https://www.fondsdegarantie.fr)$body$),

('f8343eec-a8cd-4f44-8ff7-01bc9b9db2a6', 'accident_report', 'fr', 'L’autre conducteur refuse de signer, ou est parti', $body$Signer le constat est facultatif. **S’arrêter et donner son identité est obligatoire.**

## S’il refuse

- N’insistez pas, et ne signez jamais une version que vous contestez.
- Relevez l’immatriculation et photographiez les deux voitures en place.
- Demandez aux témoins leur nom et leur téléphone.
- Remplissez un constat seul et mentionnez le refus dans « Observations ».

## S’il est parti

- Notez tout ce que vous avez vu : plaque, marque, couleur, direction.
- Portez plainte à la police ou à la gendarmerie, et envoyez le récépissé à votre assureur.
- Si votre voiture en stationnement a été heurtée par un tiers non identifié, vous n’avez pas de malus. La prise en charge dépend de vos garanties.

## Si vous heurtez une voiture garée

Cherchez son propriétaire. À défaut, laissez vos coordonnées, prévenez la police et informez votre assureur. Partir pour échapper à sa responsabilité est un délit.

Dans tous les cas, prévenez votre assureur dans le délai du contrat, qui est d’au moins **5 jours ouvrés**.

## Liens officiels

- [Le constat amiable](https://www.service-public.fr/particuliers/vosdroits/F2149)
- [Le Fonds de Garantie, face à un conducteur non assuré ou inconnu](https://www.fondsdegarantie.fr)$body$),

('dc5f01d0-419e-49bd-b1d1-58e216aabfb0', 'safety', 'en', 'The first minutes after a collision or a breakdown', $body$People come first. Photos and papers can wait.

## On an ordinary road

1. Switch on your hazard lights, and pull over if the car can move.
2. Put on your **high-visibility vest before getting out**.
3. Bring the passengers out on the side away from traffic.
4. Place the warning triangle at least 30 m back, if you can do so safely.
5. If anyone is hurt, call **112**. Do not move them unless they are in immediate danger.

## On a motorway

- Stop as far right as you can, and leave by the right-hand doors.
- **Wait behind the barrier**, never in or beside the car.
- **Do not place the triangle.**
- Call from an orange emergency phone, or dial 112.

## Before driving on

Do not drive if fluid is leaking, a tyre rubs, the bonnet will not latch, or the lights or steering are affected. Call your insurer’s assistance instead.

## Official links

- [Equipment required in a car](https://www.service-public.fr/particuliers/vosdroits/F19459)
- [Sécurité routière](https://www.securite-routiere.gouv.fr)$body$),

('a1535900-6418-44d1-b9b7-45c8872bc89b', 'safety', 'fr', 'Les premières minutes après un choc ou une panne', $body$Les personnes d’abord. Les photos et les papiers attendront.

## Sur la route

1. Allumez les feux de détresse et garez-vous si la voiture peut rouler.
2. Enfilez votre **gilet de haute visibilité avant de sortir**.
3. Faites sortir les passagers du côté opposé à la circulation.
4. Placez le triangle à 30 m au moins, si c’est sans danger.
5. S’il y a un blessé, appelez le **112**. Ne le déplacez pas, sauf danger immédiat.

## Sur l’autoroute

- Arrêtez-vous le plus à droite possible et sortez par les portières de droite.
- **Attendez derrière la glissière**, jamais dans la voiture ni à côté.
- **Ne posez pas le triangle.**
- Appelez depuis une borne orange, ou composez le 112.

## Avant de repartir

Ne roulez pas si un liquide fuit, si un pneu frotte, si le capot ne ferme plus, ou si l’éclairage ou la direction sont touchés. Appelez plutôt votre assistance.

## Liens officiels

- [Les équipements obligatoires en voiture](https://www.service-public.fr/particuliers/vosdroits/F19459)
- [Sécurité routière](https://www.securite-routiere.gouv.fr)$body$),

('5685d5cc-df5a-4e4e-b433-712e36d06835', 'safety', 'en', 'Driving in winter, rain and hail', $body$## Mountain areas

From **1 November to 31 March**, signposted mountain areas require one of these:

- four winter tyres marked **3PMSF** (a snowflake in a mountain), or
- chains or snow socks on board, for at least two driven wheels.

## Rain

Speed limits drop from 130 to **110 km/h**, from 110 to **100**, and from 90 to **80**. With visibility under 50 m, the limit is **50 km/h** on every road. Lengthen your distance, and never enter a flooded road.

## Frost

Clear every window before you leave. Do not pour hot water on the windscreen: it can turn a chip into a crack. Have chips repaired before winter.

## Hail

Slow down and stop somewhere safe, never under a motorway bridge. Afterwards, photograph the panels at an angle. Dents with intact paint can often be removed without repainting. Check your policy too, as hail may be covered.

## Official links

- [Météo-France warnings](https://vigilance.meteofrance.fr)
- [Bison Futé road conditions](https://www.bison-fute.gouv.fr)
- [Sécurité routière](https://www.securite-routiere.gouv.fr)$body$),

('4f97057d-b997-4c74-b27b-5c2c614341b4', 'safety', 'fr', 'Conduire en hiver, sous la pluie et la grêle', $body$## En montagne

Du **1er novembre au 31 mars**, les zones de montagne signalées imposent au choix :

- quatre pneus hiver marqués **3PMSF** (un flocon dans une montagne) ;
- des chaînes ou des chaussettes à bord, pour deux roues motrices au moins.

## Sous la pluie

Les limites passent de 130 à **110 km/h**, de 110 à **100** et de 90 à **80**. Si la visibilité est inférieure à 50 m, c’est **50 km/h** sur toutes les routes. Allongez vos distances et ne vous engagez jamais sur une route inondée.

## Par temps de gel

Dégagez toutes les vitres avant de partir. Ne versez pas d’eau chaude sur le pare-brise : un impact peut devenir une fissure. Faites réparer les impacts avant l’hiver.

## Sous la grêle

Ralentissez et arrêtez-vous en lieu sûr, jamais sous un pont d’autoroute. Photographiez ensuite la carrosserie de biais. Les bosses à la peinture intacte partent souvent sans repeindre. Relisez aussi votre contrat : la grêle est peut-être couverte.

## Liens officiels

- [Vigilance Météo-France](https://vigilance.meteofrance.fr)
- [Bison Futé](https://www.bison-fute.gouv.fr)
- [Sécurité routière](https://www.securite-routiere.gouv.fr)$body$),

('bbe36b68-58a1-4836-a2c0-768189a9f68c', 'fault_sharing', 'en', 'How insurers share fault', $body$For material damage between insured vehicles, most French insurers apply an agreement called **IRSA**. Each driver is paid by their own insurer, and a common scale sets the shares from the accident report.

## Common cases

- **Hit from behind:** the driver behind is fully at fault.
- **One driver changes lane:** that driver is fully at fault.
- **Both change lane, or neither does**, in a side-by-side collision: half each.

## What your share changes

- **Not at fault:** your damage is paid, with no malus.
- **Half at fault:** half is paid. The rest depends on your own cover, and your premium rises.
- **Fully at fault:** your own repair is paid only if you have damage cover, less the deductible.

## If you disagree

IRSA is an agreement between insurers. **It is not law and does not bind you.** Write to your insurer with your photos and witness statements, and ask for ordinary law to apply. If its complaints service does not settle the matter, the insurance mediator is free of charge.

## Official links

- [The accident report](https://www.service-public.fr/particuliers/vosdroits/F2149)
- [La Médiation de l’Assurance](https://www.mediation-assurance.org)$body$),

('0e10bd71-2934-4fbb-993e-99feb5912961', 'fault_sharing', 'fr', 'Comment les assureurs partagent les torts', $body$Pour les dégâts matériels entre véhicules assurés, la plupart des assureurs appliquent la convention **IRSA**. Chacun est indemnisé par son propre assureur, et un barème commun fixe les parts d’après le constat.

## Les cas courants

- **Choc à l’arrière :** le conducteur qui suit est entièrement responsable.
- **Un conducteur change de file :** il est entièrement responsable.
- **Les deux changent de file, ou aucun**, lors d’un choc latéral : moitié chacun.

## Ce que votre part change

- **Non responsable :** vos dégâts sont indemnisés, sans malus.
- **Responsable à moitié :** la moitié est indemnisée. Le reste dépend de vos garanties, et votre prime augmente.
- **Entièrement responsable :** votre réparation n’est payée qu’avec une garantie dommages, franchise déduite.

## En cas de désaccord

L’IRSA est un accord entre assureurs. **Ce n’est pas la loi, et elle ne vous est pas opposable.** Écrivez à votre assureur avec vos photos et vos témoignages, et demandez l’application du droit commun. Si son service réclamations ne règle pas le litige, le médiateur de l’assurance est gratuit.

## Liens officiels

- [Le constat amiable](https://www.service-public.fr/particuliers/vosdroits/F2149)
- [La Médiation de l’Assurance](https://www.mediation-assurance.org)$body$),

('1fd5d7a5-79d3-48ca-8cd8-0eb7cd22b17a', 'fault_sharing', 'en', 'Bonus-malus: what an accident really costs', $body$Your premium is a base amount multiplied by your **bonus-malus coefficient**, which starts at 1.00 and changes once a year.

## How it moves

- A year with no at-fault claim: **× 0.95**, down to 0.50.
- Each at-fault accident: **× 1.25**, up to 3.50.
- Each accident with shared fault: **× 1.125**.

The result is cut to two decimals. After two years in a row without an at-fault claim, it cannot exceed 1.00. After three years at 0.50, the first at-fault accident does not count.

## No malus for

- broken glass, theft or fire;
- a parked car hit by someone unidentified;
- an accident that is entirely another party’s fault.

## An example

You pay €700 at 0.80. After an at-fault claim, your next three coefficients are 1.00, 0.95 and 0.90 instead of 0.76, 0.72 and 0.68. That is about **€604** more, on top of your deductible.

For small damage to your own car alone, paying the shop can be cheaper. **Always declare an accident that involves someone else.**

## Official link

- [Bonus-malus](https://www.service-public.fr/particuliers/vosdroits/F2655)$body$),

('8d497daa-c1a8-4e76-abeb-dce7a07cbf32', 'fault_sharing', 'fr', 'Bonus-malus : ce que coûte vraiment un accident', $body$Votre prime est un montant de référence multiplié par votre **coefficient de bonus-malus**, qui part de 1,00 et change une fois par an.

## Comment il évolue

- Une année sans sinistre responsable : **× 0,95**, jusqu’à 0,50.
- Chaque accident responsable : **× 1,25**, jusqu’à 3,50.
- Chaque accident aux torts partagés : **× 1,125**.

Le résultat est tronqué à deux décimales. Après deux années de suite sans sinistre responsable, il ne peut pas dépasser 1,00. Après trois ans à 0,50, le premier accident responsable ne compte pas.

## Pas de malus pour

- le bris de glace, le vol ou l’incendie ;
- une voiture en stationnement heurtée par un tiers non identifié ;
- un accident entièrement imputable à un tiers.

## Un exemple

Vous payez 700 € à 0,80. Après un sinistre responsable, vos trois prochains coefficients sont 1,00, 0,95 et 0,90 au lieu de 0,76, 0,72 et 0,68. Cela fait environ **604 €** de plus, sans compter la franchise.

Pour un petit dégât sur votre seule voiture, payer l’atelier peut revenir moins cher. **Déclarez toujours un accident qui implique quelqu’un d’autre.**

## Lien officiel

- [Le bonus-malus](https://www.service-public.fr/particuliers/vosdroits/F2655)$body$)
) AS initial (id, category, language, title, body_markdown);
-- +goose StatementEnd

-- +goose Down
DELETE FROM articles WHERE updated_at = '2027-01-10 00:00:00+00';
