import { sense } from './sense.ts'

/** What can follow “no” or “nothing too”, and the labels that are then ruled out. */
// prettier-ignore
export const AVERSIONS = [
	sense(['scary', 'eerie'], ['horror'], `scary; horror; frightening; creepy; spooky; terrifying;
		be scared; jump scares; nightmares`),
	sense(['violent', 'gritty'], ['horror', 'war'], `violent; violence; gore; gory; blood; brutal;
		graphic; killing; guns`),
	sense(['sad', 'bleak'], [], `sad; tragic; tragedy; cry; tears; tearjerker; heartbreaking; an
		unhappy ending`),
	sense(['sad', 'bleak', 'dark', 'gritty'], ['war', 'horror'], `heavy; depressing; bleak; grim;
		miserable; upsetting; serious`),
	sense(['dark', 'bleak', 'gritty'], ['horror'], `dark; disturbing; gritty; twisted`),
	sense(['sad', 'bleak', 'violent'], ['war', 'horror', 'crime'], `death; dies; dying; grief;
		murder`),
	sense(['tense', 'scary'], ['thriller', 'horror'], `tense; stressful; intense; suspense;
		anxiety`),
	sense(['cerebral', 'twisty'], [], `think; complicated; confusing; demanding; cerebral; deep;
		pretentious; hard to follow`),
	sense(['reflective', 'gentle'], [], `slow; boring; dull; quiet`),
	sense(['romantic'], ['romance'], `romance; romantic; love story; love; kissing; soppy; mushy;
		romcom; rom-com; couples`),
	sense(['funny', 'light'], ['comedy'], `comedy; funny; jokes; silly; laugh; sitcom`),
	sense(['warm', 'cosy', 'light'], [], `sentimental; cheesy; sweet; cheerful; feel-good; fluffy;
		light`),
	sense(['quirky', 'dreamlike'], [], `weird; surreal; quirky; experimental`),
	sense([], ['animation'], `cartoons; animation; animated; anime`),
	sense([], ['family'], `childish; for kids; for children`),
	sense([], ['young-adult'], `young adult; teen`),
	sense([], ['action'], `action; explosions; fighting; loud`),
	sense([], ['fantasy'], `fantasy; magic`),
	sense([], ['science-fiction'], `sci-fi; scifi; science fiction`),
	sense([], ['crime'], `crime; police; cops`),
	sense([], ['thriller'], `thriller`),
	sense([], ['mystery'], `mystery; whodunit`),
	sense([], ['war'], `war; battles`),
	sense([], ['western'], `western`),
	sense([], ['drama'], `drama`),
	sense([], ['history'], `history; historical; period drama`),
	sense([], ['documentary', 'nonfiction'], `documentary; non-fiction; nonfiction`),
	sense([], ['biography'], `biography; biopic; true story`),
	sense([], ['music'], `musical; singing`),
	sense([], ['reality'], `reality TV; reality`),
	sense([], ['poetry'], `poetry`),
	sense([], ['comics'], `comics; graphic novel`),
	sense([], ['classics'], `classics`)
]
