import { sense } from './sense.ts'

/** What people ask for: a tone, a genre or an atmosphere. */
// prettier-ignore
export const WISHES = [
	sense(['funny', 'light'], ['comedy'], `funny; comedy; chuckle; make me giggle in public; hilarious; silly; humour; laugh; make me
		laugh until it hurts; daft jokes and giggles; jokes; goofy; have me in stitches; cackling out
		loud; ridiculous slapstick nonsense; funnier; crack me up`),
	sense(['witty', 'funny'], ['comedy'], `witty; satire; sarcastic; dry humour; sharp dialogue
		and banter; smart, quick talkers; clever wordplay`),
	sense(['light', 'funny'], ['comedy'], `light; lighthearted; fun; mindless; easy to watch; an
		easy read; switch my brain off; on in the background; undemanding; pure fluff; brain candy
		that takes no effort; half follow while doing chores; lighter`),
	sense(['warm', 'uplifting', 'gentle'], ['comedy', 'family'], `warm; heartwarming; wholesome;
		comfort; sweet; like a big hug; kind people being good to each other; tender and full of
		heart; good for the soul; friendship and found family`),
	sense(['uplifting', 'warm', 'funny'], ['comedy'], `feel-good; cheerful; joyful; upbeat; cheer
		me up; a happy ending; happy; make me smile; lift my spirits; pure joy; leave me grinning`),
	sense(['uplifting', 'moving'], ['biography', 'drama'], `uplifting; inspiring; hopeful;
		motivate me; an underdog beats the odds; restore my faith in people; triumph over hardship;
		courage to keep going`),
	sense(['cosy', 'warm', 'gentle'], ['comedy', 'family', 'romance'], `cosy; cozy; snug; curled
		up under a blanket with tea; hot chocolate by the fire; a lazy rainy afternoon indoors; fluffy
		socks, soup and a purring cat; a small town with a bakery and a bookshop`),
	sense(['gentle', 'reflective'], ['documentary', 'family'], `gentle; calm; soothing; peaceful;
		relaxing; low stakes; wind down; soft and slow where nothing bad happens; lower my heart rate;
		gentler; lull me to sleep`),
	sense(['sad', 'moving'], ['drama', 'romance'], `sad; tearjerker; weepy; sob; tragedy; heartbreaking; make
		me cry; a good cry; break my heart; wallow in it; wreck me emotionally; bawl my eyes out; weep
		buckets; leave me in tears; devastating and cathartic; sit with my sorrow; sadder; cry it all
		out`),
	sense(['moving', 'bittersweet'], ['drama'], `emotional; touching; poignant; deeply moving;
		feel something; real people and their relationships; a lump in my throat; human and true to
		life`),
	sense(['bittersweet', 'reflective'], ['drama', 'romance'], `bittersweet; melancholy; wistful;
		yearning; longing and missed chances; autumn leaves and old regrets; an ache for what might
		have been; beautiful and a little sorrowful`),
	sense(['reflective', 'atmospheric'], ['drama'], `reflective; contemplative; meditative; slow
		and quiet; a character study; beautifully written; still and thoughtful, with room to breathe;
		about life, memory and time passing`),
	sense(['romantic'], ['romance'], `romantic; romance; love story; steamy; swoon; two people
		falling in love; chemistry and stolen glances; enemies to lovers; a slow burn with a kiss at
		the end; passion and desire; make my heart flutter`),
	sense(['romantic', 'light', 'funny'], ['romance', 'comedy'], `romcom; rom-com; romantic
		comedy; cute and flirty`),
	sense(['scary', 'eerie'], ['horror'], `scary; horror; terrifying; frightening; scare me; give
		me nightmares; so that I won’t dare to turn the lights off; Halloween night; make me jump and
		scream; hiding behind a cushion; chill my blood; monsters lurking in the dark; demons and
		possession; scarier; keep me up all night with fear; make me afraid to be alone in the house`),
	sense(['eerie', 'atmospheric'], ['horror', 'mystery'], `eerie; creepy; spooky; unsettling;
		haunting; gothic; creeping dread; an old house with creaking floors and candlelight; wrongness
		in the woods; make my skin crawl; whispers, shadows and ghosts; a graveyard in the fog; an
		abandoned place where I feel watched`),
	sense(['atmospheric', 'dark'], ['mystery', 'crime'], `atmospheric; moody; brooding; mist, grey
		sea and cold cliffs; a frozen northern landscape; an isolated community with something to
		hide`),
	sense(['tense', 'twisty'], ['thriller'], `tense; thriller; suspense; gripping; intense; on the
		edge of my seat; page-turner; one I can’t put down; cliffhangers that keep me hooked; tension;
		nail-biting; keep my heart pounding; holding my breath; so addictive that I stay up all night;
		paranoia, spies and conspiracies`),
	sense(['twisty', 'cerebral'], ['mystery', 'thriller'], `twisty; plot twists; keep me guessing;
		an ending I won’t see coming; an unreliable narrator; fool me and outwit me; nothing is what
		it seems; outwit`),
	sense(['twisty'], ['mystery', 'crime'], `mystery; whodunit; puzzle; a detective following clues; work
		out who the killer is; suspects, alibis and red herrings; piece the evidence together; a cold
		case investigation; a riddle to crack; play detective`),
	sense(['cosy', 'twisty'], ['mystery'], `cosy mystery; a village murder with an amateur sleuth`),
	sense(['exciting'], ['action', 'adventure'], `action; exciting; adrenaline; fast-paced;
		explosions and car chases; big loud popcorn blockbuster; fights and stunts; thrills; gunfights
		and mayhem; a wild ride that never lets up; superheroes smashing things; fistfights and
		kicking down doors`),
	sense(['exciting', 'epic'], ['adventure'], `adventure; swashbuckling; a treasure hunt;
		exploring faraway lands; a long voyage into the unknown; pirates, jungles and lost cities; a
		daring expedition`),
	sense(['epic'], ['fantasy', 'history', 'adventure'], `epic; sweeping; grand spectacle;
		kingdoms, battles and destiny; a huge saga to get lost in`),
	sense(['epic', 'whimsical'], ['fantasy', 'adventure'], `fantasy; escapism; take me to another
		world; escape from reality; wizards, dragons and quests; deep lore and worldbuilding; elves,
		knights and sorcery`),
	sense(['whimsical', 'dreamlike'], ['fantasy', 'animation', 'family'], `whimsical; magical;
		enchanting; a fairy tale; childlike wonder; enchanted forests and talking creatures; colourful
		and full of imagination`),
	sense(['dreamlike', 'quirky'], ['fantasy'], `dreamlike; surreal; trippy; like a fever dream`),
	sense(['quirky', 'witty'], ['comedy'], `quirky; offbeat; weird; absurd; eccentric misfits`),
	sense(['cerebral', 'twisty'], ['science-fiction', 'mystery'], `cerebral; mind-bending; clever;
		thought-provoking; make me think; blow my mind; question reality; big philosophical ideas;
		mess with my head; a challenge that rewards attention; layers to unpick and discuss
		afterwards`),
	sense(['cerebral'], ['documentary', 'nonfiction', 'history'], `educational; teach me; learn
		something new; understand how the world works; fascinating facts; make me smarter; science and
		ideas, well explained; learn`),
	sense(['dark', 'gritty'], ['crime', 'thriller'], `dark; gritty; disturbing; twisted; bad
		people doing bad things; the criminal underworld; corrupt cops and mean streets; morally grey
		antiheroes; inside the mind of a killer; darker`),
	sense(['bleak', 'dark'], ['drama'], `bleak; grim; harrowing; depressing; heavy going; with no
		happy ending`),
	sense(['violent', 'exciting'], ['action', 'thriller'], `violent; bloody; brutal; bad guys
		getting what they deserve; a ruthless revenge`),
	sense(['violent', 'scary'], ['horror'], `gory; gore; gruesome; blood and guts`),
	sense(['stylish', 'witty'], ['crime'], `stylish; slick; glamorous; cool people pulling off a
		con; sharp suits and cocktails`),
	sense(['atmospheric', 'dark', 'stylish'], ['crime', 'thriller'], `noir; wet streets, cigarette
		smoke and jazz; trench coats, shadows and a femme fatale`),
	sense(['stylish', 'atmospheric'], ['science-fiction', 'thriller'], `a neon city of the future;
		hackers, androids and synthesisers`),
	sense(['bleak', 'tense'], ['science-fiction'], `dystopian; the end of the world; survivors in
		a ruined wasteland`),
	sense([], ['science-fiction'], `sci-fi; scifi; science fiction; futuristic; spaceships and
		alien planets; the vast silence between the stars; outer space; astronauts, galaxies and the
		cosmos; robots and time machines`),
	sense(['nostalgic', 'warm'], ['family', 'adventure', 'comedy'], `nostalgic; retro; feel like a
		kid again; childhood summers on bikes; the good old days`),
	sense(['light', 'romantic'], ['romance', 'comedy'], `summery; sunshine, beaches and holidays;
		a villa in Italy with wine`),
	sense(['cosy', 'warm'], ['family', 'comedy'], `festive; Christmas spirit; snow and fairy
		lights`),
	sense(['romantic', 'atmospheric'], ['history', 'romance'], `period drama; ballrooms, corsets
		and country estates; dukes, manners and courtship; bonnets, suitors and a country dance`),
	sense(['tense', 'witty'], ['drama'], `rich people scheming; power games and backstabbing;
		juicy scandal and gossip; political intrigue`),
	sense(['tense'], ['adventure', 'thriller'], `surviving in the wilderness; stranded against the
		elements`),
	sense([], ['history'], `historical; history; set in another century; kings, queens and
		empires; transport me to the past; ancient Rome or the Middle Ages`),
	sense([], ['biography'], `biography; biopic; a true story; the life of a real person`),
	sense([], ['documentary', 'nonfiction'], `documentary; non-fiction; nonfiction; factual`),
	sense(['gentle'], ['documentary', 'nonfiction'], `nature and wildlife; oceans, forests and
		beautiful scenery`),
	sense([], ['crime'], `crime; gangsters and the police`),
	sense([], ['drama'], `drama; serious; literary; great acting`),
	sense([], ['war'], `war; soldiers on the front line`),
	sense([], ['western'], `western; cowboys on the dusty frontier; outlaws, horses and saloons`),
	sense([], ['animation'], `animated; animation; cartoon`),
	sense(['uplifting'], ['music'], `musical; music; singing and dancing; songs to sing along to;
		bands, concerts and a great soundtrack`),
	sense(['light'], ['reality'], `reality TV; trashy television`),
	sense([], ['poetry'], `poetry; poems`),
	sense([], ['comics'], `comics; graphic novel`),
	sense([], ['classics'], `classic literature`),
	sense(['nostalgic', 'bittersweet'], ['young-adult', 'drama'], `young adult; teenagers growing
		up; coming of age`),
	sense(['light', 'warm'], ['family', 'animation'], `family-friendly; for the kids; suitable for
		all ages; for the whole family; with my little ones`)
]
