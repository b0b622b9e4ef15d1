import { defineSense } from './sense.ts'

/** What people ask for: a tone, a genre or an atmosphere. */
// prettier-ignore
export const WISHES = [
	defineSense(['funny', 'light'], ['comedy'], `funny; comedy; chuckle; make me giggle in public;
		hilarious; silly; humour; laugh; make me laugh until it hurts; daft jokes and giggles; jokes;
		goofy; have me in stitches; cackling out loud; ridiculous slapstick nonsense; funnier; crack
		me up; I want my cheeks to hurt from grinning and giggling; make me spit out my drink; utter
		buffoonery; roll on the floor; give me a proper belly ache from gags; people falling over and
		being idiots`,
		`laughing laughter giggle snort howl wheeze cackle guffaw gags comic comical amusing humor
		humorous hysterical farce spoof parody zany wacky madcap stupid dumb idiots antics pranks
		sides ribs belly lol`),
	defineSense(['witty', 'funny'], ['comedy'], `witty; satire; sarcastic; dry humour; sharp dialogue
		and banter; smart, quick talkers; clever wordplay`,
		`wit wry droll deadpan sardonic irony ironic snarky acerbic biting quips liners repartee
		zingers satirical cynical`),
	defineSense(['light', 'funny'], ['comedy'], `light; lighthearted; fun; mindless; easy to
		watch; an easy read; switch my brain off; on in the background; undemanding; pure fluff; brain
		candy that takes no effort; half follow while doing chores; lighter; I want to not use my head
		at all; chewing gum for the eyes; something I can half ignore; zero effort required; bubblegum
		entertainment`,
		`breezy easy easygoing effortless frothy fluffy frivolous brainless simple casual carefree
		playful unwind ironing laundry folding cooking knitting scrolling phone`),
	defineSense(['warm', 'uplifting', 'gentle'], ['comedy', 'family'], `warm; heartwarming;
		wholesome; comfort; sweet; like a big hug; kind people being good to each other; tender and
		full of heart; good for the soul; friendship and found family; nice people doing nice things;
		remind me that people are decent; like soup for the heart; something that wraps its arms
		around me; neighbours looking out for each other`,
		`warmth kindness kind nice lovely decent caring compassion tenderness comforting comforted hug
		cuddle charming endearing heartfelt community neighbours belonging nourishing reassuring safe`),
	defineSense(['uplifting', 'warm', 'funny'], ['comedy'], `feel-good; cheerful; joyful; upbeat; cheer
		me up; a happy ending; happy; make me smile; lift my spirits; pure joy; leave me grinning`,
		`cheer cheery joy jolly sunny bright bubbly positive optimistic delightful smile grin beam
		happier happiness boost brighten perk buoyant`),
	defineSense(['uplifting', 'moving'], ['biography', 'drama'], `uplifting; inspiring; hopeful;
		motivate me; an underdog beats the odds; restore my faith in people; triumph over hardship;
		courage to keep going; someone who refuses to give up; rags to riches; make me want to get off
		the sofa and achieve something; a long shot who wins; proof that people can change the world`,
		`inspire inspiration inspirational hope motivation motivating empowering underdog perseverance
		resilience overcome overcoming comeback determination achieve dreams believe humanity rousing
		stirring champion`),
	defineSense(['cosy', 'warm', 'gentle'], ['comedy', 'family', 'romance'], `cosy; cozy; snug; curled
		up under a blanket with tea; hot chocolate by the fire; a lazy rainy afternoon indoors; fluffy
		socks, soup and a purring cat; a small town with a bakery and a bookshop`,
		`hygge blanket cocoa tea mug fireplace fireside slippers jumper sweater knit quilt cottage
		village baking cake biscuits cinnamon pumpkin homely quaint comfy snuggly nook`),
	defineSense(['gentle', 'reflective'], ['documentary', 'family'], `gentle; calm; soothing; peaceful;
		relaxing; low stakes; wind down; soft and slow where nothing bad happens; lower my heart rate;
		gentler; lull me to sleep`,
		`calming quiet serene tranquil mellow restful relax chill unhurried soft soothe breathe
		decompress drift doze garden gardening meadow countryside pastoral stroll pottering zen`),
	defineSense(['sad', 'moving'], ['drama', 'romance'], `sad; tearjerker; weepy; sob; tragedy;
		heartbreaking; make me cry; a good cry; break my heart; wallow in it; wreck me emotionally;
		bawl my eyes out; weep buckets; leave me in tears; devastating and cathartic; sit with my
		sorrow; sadder; cry it all out; I need to let the tears out; rip my heart out; go through a
		box of tissues; leave me a sobbing mess; lovers parted by death`,
		`cry crying tears tearful sobbing weep blub blubber bawl tissues hankies sorrow sorrowful
		tragic doomed devastate destroy wreck ruin shatter gut heartbreak wrenching catharsis mourn`),
	defineSense(['moving', 'bittersweet'], ['drama'], `emotional; touching; poignant; deeply moving;
		feel something; real people and their relationships; a lump in my throat; human and true to
		life`,
		`emotion feelings feels moved stirring heartstrings affecting intimate humane profound
		powerful`),
	defineSense(['bittersweet', 'reflective'], ['drama', 'romance'], `bittersweet; melancholy;
		wistful; yearning; longing and missed chances; autumn leaves and old regrets; an ache for what
		might have been; beautiful and a little sorrowful; the one that got away; last days of summer
		and saying goodbye; a soft ache; old lovers meeting after decades`,
		`melancholic wistfulness yearn longing pining ache regret rueful elegiac fading fleeting
		farewell autumnal dusk twilight`),
	defineSense(['reflective', 'atmospheric'], ['drama'], `reflective; contemplative; meditative; slow
		and quiet; a character study; beautifully written; still and thoughtful, with room to breathe;
		about life, memory and time passing`,
		`thoughtful introspective pensive ponder contemplate reflect lyrical poetic subtle understated
		stillness patient lingering meaning existential ordinary everyday slice solitude`),
	defineSense(['romantic'], ['romance'], `romantic; romance; love story; steamy; swoon; two
		people falling in love; chemistry and stolen glances; enemies to lovers; a slow burn with a
		kiss at the end; passion and desire; make my heart flutter; will they or won’t they; I want to
		squeal when they finally get together; fake dating and only one bed; two strangers meet on a
		train and sparks fly; make me believe in love again`,
		`love lovers kiss kissing swoony butterflies flirt flirting sparks chemistry passionate sexy
		sensual spicy seduction soulmates courtship couple pining smoulder blush crush heartthrob`),
	defineSense(['romantic', 'light', 'funny'], ['romance', 'comedy'], `romcom; rom-com; romantic
		comedy; cute and flirty`),
	defineSense(['scary', 'eerie'], ['horror'], `scary; horror; terrifying; frightening; scare me;
		give me nightmares; so that I won’t dare to turn the lights off; Halloween night; make me jump
		and scream; hiding behind a cushion; chill my blood; monsters lurking in the dark; demons and
		possession; scarier; keep me up all night with fear; make me afraid to be alone in the house;
		I want to sleep with the lights on; frighten the life out of me; watch through my fingers;
		make my hair stand on end; something evil in the basement; scare the daylights out of me`,
		`scare scared fear fright frighten terror terrify petrify horrify horrifying afraid scream
		shriek nightmare sleepless lights pants witless goosebumps shivers spine chills demon exorcism
		slasher evil monster bed`),
	defineSense(['eerie', 'atmospheric'], ['horror', 'mystery'], `eerie; creepy; spooky;
		unsettling; haunting; gothic; creeping dread; an old house with creaking floors and
		candlelight; wrongness in the woods; make my skin crawl; whispers, shadows and ghosts; a
		graveyard in the fog; an abandoned place where I feel watched; something is off about this
		village; an empty nursery and a music box; knocking from inside the walls; cold spots and a
		figure at the window; a quiet sense that something is wrong`,
		`uncanny sinister ominous foreboding dread unease uneasy unnerving chilling macabre ghostly
		ghost haunted spectre phantom derelict abandoned crumbling decaying asylum attic cellar crypt
		cemetery graveyard creak footsteps flickering candle whisper moors witch curse cult ritual
		folk occult seance doll`),
	defineSense(['atmospheric', 'dark'], ['mystery', 'crime'], `atmospheric; moody; brooding; mist, grey
		sea and cold cliffs; a frozen northern landscape; an isolated community with something to
		hide`,
		`atmosphere fog foggy misty windswept gloomy gloom overcast bleak remote island lighthouse
		coast fjord nordic scandinavian wintry desolate marsh`),
	defineSense(['tense', 'twisty'], ['thriller'], `tense; thriller; suspense; gripping; intense;
		on the edge of my seat; page-turner; one I can’t put down; cliffhangers that keep me hooked;
		tension; nail-biting; keep my heart pounding; holding my breath; so addictive that I stay up
		all night; paranoia, spies and conspiracies; I want to forget to breathe; a race against the
		clock; cat and mouse; just one more episode until dawn; chew my nails off; a bomb under the
		table`,
		`suspenseful grip gripped hooked hook addictive binge bingeable unputdownable compulsive
		riveting taut pulse palms sweat sweaty knuckle nails nerve breathless ticking clock stakes
		hostage manhunt fugitive kidnapping espionage spy conspiracy glued chapter`),
	defineSense(['twisty', 'cerebral'], ['mystery', 'thriller'], `twisty; plot twists; keep me
		guessing; an ending I won’t see coming; an unreliable narrator; fool me and outwit me; nothing
		is what it seems; outwit; pull the rug from under me; I want to gasp at the last page; trust
		nobody; make me go back and see what I missed`,
		`twist twists guess guessing surprise unpredictable unexpected reveal revelation shock jaw
		gasp rug blindside deceive deception misdirection trick secrets lies`),
	defineSense(['twisty'], ['mystery', 'crime'], `mystery; whodunit; puzzle; a detective
		following clues; work out who the killer is; suspects, alibis and red herrings; piece the
		evidence together; a cold case investigation; a riddle to crack; play detective; a body in the
		library; let me beat the inspector to the answer; who did it and why; everyone has a motive;
		follow the trail of evidence`,
		`whodunnit detective sleuth inspector clue solve solving deduce deduction culprit suspect
		alibi motive murder murderer investigate investigation case figure unravel locked armchair`),
	defineSense(['cosy', 'twisty'], ['mystery'], `cosy mystery; a village murder with an amateur sleuth`),
	defineSense(['exciting'], ['action', 'adventure'], `action; exciting; adrenaline; fast-paced;
		explosions and car chases; big loud popcorn blockbuster; fights and stunts; thrills; gunfights
		and mayhem; a wild ride that never lets up; superheroes smashing things; fistfights and
		kicking down doors; things going boom; bullets flying and tyres screeching; one man against an
		army; get my blood pumping; jumping off buildings`,
		`explosion explode blow blowing chase fight brawl punch punching kick stunt shootout gun guns
		speed fast loud kinetic octane pumping rush thrill thrilling rollercoaster blockbuster popcorn
		martial kung fu superhero racing cars mayhem spectacle energy`),
	defineSense(['exciting', 'epic'], ['adventure'], `adventure; swashbuckling; a treasure hunt;
		exploring faraway lands; a long voyage into the unknown; pirates, jungles and lost cities; a
		daring expedition; maps, ropes and ancient traps; set sail for somewhere uncharted; a journey
		across deserts and mountains; x marks the spot`,
		`adventurous explore explorer exploration expedition journey voyage quest treasure map sail
		sailing ship seas pirate jungle desert ruins tomb temple faraway exotic travel trek road trip
		romp`),
	defineSense(['epic'], ['fantasy', 'history', 'adventure'], `epic; sweeping; grand spectacle;
		kingdoms, battles and destiny; a huge saga to get lost in`,
		`saga sprawling vast grand immersive immerse empire kingdom throne dynasty generations armies
		legend myth mythic heroic scale`),
	defineSense(['epic', 'whimsical'], ['fantasy', 'adventure'], `fantasy; escapism; take me to
		another world; escape from reality; wizards, dragons and quests; deep lore and worldbuilding;
		elves, knights and sorcery; swords and spells; a map at the front and a made-up language; get
		me out of this world for a while; a chosen one and a dark lord`,
		`escape escapist magic wizard witchcraft sorcerer spell dragon elf dwarves sword castle realm
		prophecy mythical otherworldly portal imaginary`),
	defineSense(['whimsical', 'dreamlike'], ['fantasy', 'animation', 'family'], `whimsical; magical;
		enchanting; a fairy tale; childlike wonder; enchanted forests and talking creatures; colourful
		and full of imagination`,
		`whimsy wonder wondrous enchant fairy fairytale fable storybook fanciful imaginative spirits
		creatures sparkle unicorn`),
	defineSense(['dreamlike', 'quirky'], ['fantasy'], `dreamlike; surreal; trippy; like a fever dream`,
		`dream dreamy hallucination psychedelic hypnotic hazy ethereal abstract trance`),
	defineSense(['quirky', 'witty'], ['comedy'], `quirky; offbeat; weird; absurd; eccentric misfits`,
		`odd oddball strange bizarre peculiar unusual unconventional kooky absurdist outlandish
		original different indie`),
	defineSense(['cerebral', 'twisty'], ['science-fiction', 'mystery'], `cerebral; mind-bending;
		clever; thought-provoking; make me think; blow my mind; question reality; big philosophical
		ideas; mess with my head; a challenge that rewards attention; layers to unpick and discuss
		afterwards; bend my brain into a pretzel; leave me staring at the ceiling thinking; what is
		consciousness; something I will need a diagram for`,
		`think thinking intellectual intelligent smart brainy brain mind complex intricate challenging
		paradox philosophy philosophical consciousness simulation concept ideas chew ponder
		stimulating melt bend theories debate`),
	defineSense(['cerebral'], ['documentary', 'nonfiction', 'history'], `educational; teach me;
		learn something new; understand how the world works; fascinating facts; make me smarter;
		science and ideas, well explained; learn; feed my curiosity; explain the economy to me; I want
		facts to tell at dinner; how did we get here as a species; broaden my knowledge`,
		`learning knowledge informative insight explain facts factual science scientific discover
		discovery economics psychology physics expert research understand`),
	defineSense(['dark', 'gritty'], ['crime', 'thriller'], `dark; gritty; disturbing; twisted; bad
		people doing bad things; the criminal underworld; corrupt cops and mean streets; morally grey
		antiheroes; inside the mind of a killer; darker; no heroes, just criminals; the rotten side of
		the city; a descent into evil; drug lords and dirty money`,
		`grim seedy sleazy sordid murky depraved ruthless amoral corruption corrupt underbelly gang
		gangster mafia mob cartel drug dealer serial psychopath antihero raw unflinching hardboiled`),
	defineSense(['bleak', 'dark'], ['drama'], `bleak; grim; harrowing; depressing; heavy going; with no
		happy ending`,
		`hopeless despair nihilistic misery miserable desolation punishing gruelling unrelenting
		suffering`),
	defineSense(['violent', 'exciting'], ['action', 'thriller'], `violent; bloody; brutal; bad guys
		getting what they deserve; a ruthless revenge`,
		`revenge vengeance payback retribution vigilante comeuppance carnage savage assassin hitman
		beating slaughter`),
	defineSense(['violent', 'scary'], ['horror'], `gory; gore; gruesome; blood and guts`,
		`splatter grisly guts dismember chainsaw disgusting gross`),
	defineSense(['stylish', 'witty'], ['crime'], `stylish; slick; glamorous; cool people pulling off a
		con; sharp suits and cocktails`,
		`suave sleek chic elegant classy swagger heist caper casino thieves grifters swindle tuxedo
		martini glamour`),
	defineSense(['atmospheric', 'dark', 'stylish'], ['crime', 'thriller'], `noir; wet streets, cigarette
		smoke and jazz; trench coats, shadows and a femme fatale`,
		`detective gumshoe fedora whisky whiskey smoky saxophone alley streetlights blinds dame rain
		city`),
	defineSense(['stylish', 'atmospheric'], ['science-fiction', 'thriller'], `a neon city of the future;
		hackers, androids and synthesisers`,
		`neon cyberpunk cyborg android hacker synth hologram megacity chrome implants virtual`),
	defineSense(['bleak', 'tense'], ['science-fiction'], `dystopian; the end of the world; survivors in
		a ruined wasteland`,
		`dystopia apocalypse apocalyptic collapse civilisation wasteland totalitarian surveillance
		nuclear plague doomsday`),
	defineSense([], ['science-fiction'], `sci-fi; scifi; science fiction; futuristic; spaceships
		and alien planets; the vast silence between the stars; outer space; astronauts, galaxies and
		the cosmos; robots and time machines; first contact; life on other worlds; light years from
		home; what technology will do to us; a crew on a long voyage to Jupiter`,
		`space spaceship starship rocket planet galaxy universe cosmic stars orbit astronaut alien
		extraterrestrial mars moon interstellar robot future technology`),
	defineSense(['nostalgic', 'warm'], ['family', 'adventure', 'comedy'], `nostalgic; retro; feel like a
		kid again; childhood summers on bikes; the good old days`,
		`nostalgia throwback vintage eighties nineties 80s 90s childhood arcade cassette vhs treehouse
		saturday innocence simpler`),
	defineSense(['light', 'romantic'], ['romance', 'comedy'], `summery; sunshine, beaches and holidays;
		a villa in Italy with wine`,
		`summer sun sunny sunlit beach seaside sand tropical island vacation holiday mediterranean
		riviera tuscany greece vineyard poolside`),
	defineSense(['cosy', 'warm'], ['family', 'comedy'], `festive; Christmas spirit; snow and fairy
		lights`,
		`christmas xmas yuletide santa tinsel mistletoe carols mulled eggnog presents december
		reindeer`),
	defineSense(['romantic', 'atmospheric'], ['history', 'romance'], `period drama; ballrooms,
		corsets and country estates; dukes, manners and courtship; bonnets, suitors and a country
		dance; letters, carriages and inheritance; upstairs and downstairs; an heiress in her first
		season`,
		`regency victorian edwardian georgian costume gown ball carriage manor aristocrat aristocracy
		duke lady lord butler servants etiquette`),
	defineSense(['tense', 'witty'], ['drama'], `rich people scheming; power games and backstabbing;
		juicy scandal and gossip; political intrigue`,
		`wealthy billionaire boardroom inheritance heir scheme manipulation betrayal rivalry feud
		ambition power politics scandal soapy messy catty`),
	defineSense(['tense'], ['adventure', 'thriller'], `surviving in the wilderness; stranded against the
		elements`,
		`survival survive stranded marooned shipwreck castaway wilderness mountain avalanche blizzard
		endurance`),
	defineSense([], ['history'], `historical; history; set in another century; kings, queens and
		empires; transport me to the past; ancient Rome or the Middle Ages; life in a Tudor court;
		legions and senators; take me back a few hundred years`,
		`medieval ancient roman viking tudor renaissance century era monarch emperor pharaoh samurai
		bygone`),
	defineSense([], ['biography'], `biography; biopic; a true story; the life of a real person`,
		`memoir autobiography true real actually happened`),
	defineSense([], ['documentary', 'nonfiction'], `documentary; non-fiction; nonfiction; factual`),
	defineSense(['gentle'], ['documentary', 'nonfiction'], `nature and wildlife; oceans, forests and
		beautiful scenery`,
		`nature wildlife animals birds whales ocean reef forest landscape scenery earth outdoors`),
	defineSense([], ['crime'], `crime; gangsters and the police`),
	defineSense([], ['drama'], `drama; serious; literary; great acting`),
	defineSense([], ['war'], `war; soldiers on the front line`,
		`soldier battle battlefield trenches army military combat platoon wartime wwii`),
	defineSense([], ['western'], `western; cowboys on the dusty frontier; outlaws, horses and saloons`,
		`cowboy sheriff outlaw gunslinger saloon frontier ranch prairie tumbleweed`),
	defineSense([], ['animation'], `animated; animation; cartoon`),
	defineSense(['uplifting'], ['music'], `musical; music; singing and dancing; songs to sing
		along to; bands, concerts and a great soundtrack; big numbers with jazz hands; I want to belt
		out the chorus; a band on the road`,
		`sing song dance dancing tunes band concert broadway showtunes choreography rock toe tapping`),
	defineSense(['light'], ['reality'], `reality TV; trashy television`),
	defineSense([], ['poetry'], `poetry; poems`),
	defineSense([], ['comics'], `comics; graphic novel`),
	defineSense([], ['classics'], `classic literature`),
	defineSense(['nostalgic', 'bittersweet'], ['young-adult', 'drama'], `young adult; teenagers growing
		up; coming of age`,
		`teen teenage adolescence school prom highschool`),
	defineSense(['light', 'warm'], ['family', 'animation'], `family-friendly; for the kids; suitable for
		all ages; for the whole family; with my little ones; for kids; for my kids; for children; for a
		child; for my child; for our child`,
		`kids child youngsters ages`)
]
