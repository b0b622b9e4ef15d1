import { sense } from './sense.ts'

/** How people feel or what has happened to them, and what tends to help. No mirror. */
// prettier-ignore
export const FEELINGS = [
	sense(['warm', 'uplifting', 'funny'], ['comedy', 'family'], `I’m sad; feeling down; feeling
		low and blue; I’m depressed; miserable; I’ve been crying all day; I’m not happy; I’m not okay;
		everything feels hopeless and grey; I’m really upset; gutted; nothing matters any more; I feel
		worthless; I can’t see the point of anything`),
	sense(['warm', 'funny', 'light'], ['comedy'], `an awful day; a terrible week; a rough, bad day
		at work; everything went wrong; nothing went right; the car broke down and I missed my train;
		I embarrassed myself; rude customers all day; a horrible commute; one disaster after another`),
	sense(['light', 'funny'], ['comedy', 'animation'], `I’m tired; exhausted; drained; burnt out;
		knackered; I have no energy; a long day of meetings; I worked twelve hours; my head is fried;
		I can’t concentrate; the baby kept me up all night; worn out after night shifts; jet-lagged;
		revising all day; running on three hours of sleep; too frazzled to think`),
	sense(['gentle', 'cosy', 'light'], ['comedy', 'family'], `I’m anxious; stressed; overwhelmed;
		worried; nervous about tomorrow; I’m scared; I had a panic attack; deadlines are piling up;
		waiting for the hospital to ring; the news is getting to me; I have an interview in the
		morning; dreading the exam; money worries and bills; my stomach is in knots; my pet is at the
		vet; I’m moving house and it’s chaos; I have to give a speech`),
	sense(['gentle', 'warm', 'uplifting'], ['comedy', 'family', 'animation'], `I’m grieving;
		someone I love has died; my grandmother passed away; back from a funeral; we had to put our
		pet to sleep; my father is seriously ill; I lost my mum last month; the cat is gone and I miss
		her`),
	sense(['funny', 'uplifting', 'warm'], ['comedy'], `we broke up; I got dumped; I’m heartbroken;
		going through a divorce; my partner cheated on me; I miss my ex; a bad date; he left me and
		moved out; my relationship is over; I got ghosted`),
	sense(['warm', 'cosy', 'funny'], ['comedy', 'family'], `I’m lonely; homesick; I don’t know
		anyone in this city; nobody remembered my birthday; the house feels empty; everyone is out
		without me; on my own again with no one to talk to; far away from everyone I know`),
	sense(['cosy', 'light', 'gentle'], ['comedy', 'family', 'animation'], `I’m ill in bed; sick
		with flu and a fever; I’m not feeling well; hungover; I drank too much last night; a headache
		and cramps; recovering from surgery; coughing and sneezing; under the weather; in pain after
		the dentist`),
	sense(['exciting'], ['action', 'thriller'], `I’m angry; furious; frustrated; I want to punch a
		wall; my boss shouted at me; I was treated unfairly; let off steam; seething with rage; fuming
		about an injustice; fed up with everyone; I could strangle someone; livid; I’ve been cheated
		out of my money`),
	sense(['exciting', 'twisty'], ['adventure', 'action', 'thriller'], `I’m bored; restless; every
		day is the same; nothing ever happens; a dull, tedious day of paperwork; stuck waiting for
		hours`),
	sense(['exciting', 'funny'], ['action', 'adventure'], `I’m full of energy; pumped; hyped;
		buzzing after the gym; too much coffee`),
	sense(['uplifting', 'funny', 'light'], ['comedy', 'music', 'adventure'], `I’m happy; in a
		great mood; celebrating; I got the job; I passed my exams; it’s my birthday; wonderful news
		today; the weekend is finally here; I got promoted; over the moon; I finished a huge project
		at last; we won; term is over at last; we’re having a baby; I got the keys to my own place`),
	sense(['romantic', 'warm'], ['romance', 'comedy'], `I’m in love; I have a crush; date night;
		our anniversary; we got engaged; butterflies after a first kiss; an evening in with my
		partner; smitten; Valentine’s Day; cuddling with my girlfriend or boyfriend`),
	sense(['uplifting', 'moving'], ['biography', 'drama', 'comedy'], `I lost my job; I failed; I
		was rejected; I feel like giving up; I have no motivation; I doubt myself; starting over;
		training for a big challenge`),
	sense(['reflective', 'uplifting'], ['drama'], `I feel lost; what am I doing with my life; at a
		crossroads; getting older; I feel empty and numb; I’m pensive; going nowhere`),
	sense(['nostalgic', 'warm'], ['family', 'comedy', 'adventure'], `I miss being young; looking
		through old photographs; back in my home town; I met my old school friends; remembering my
		childhood; thinking back to my teenage years`),
	sense(['gentle', 'cosy'], ['documentary', 'family', 'comedy'], `I can’t sleep; insomnia; wide
		awake in the middle of the night; my mind won’t stop racing; nearly bedtime`),
	sense(['cerebral'], ['documentary', 'nonfiction', 'mystery'], `I’m curious; I feel sharp and
		alert; my brain needs exercise; just back from a museum; too much scrolling has made me
		stupid`),
	sense(['epic', 'exciting'], ['adventure'], `wanderlust; I wish I could travel; cooped up
		indoors for weeks; itching to get far away; packing for a trip`),
	sense(['funny', 'exciting'], ['comedy', 'action'], `friends are coming over; pizza and beers
		with mates; a sleepover; a night in with the girls; a takeaway with my flatmates; a noisy
		crowd in the living room`),
	sense(['light', 'warm', 'funny'], ['family', 'animation'], `the children are off school;
		babysitting my niece; the kids are bouncing off the walls; grandparents and toddlers on one
		sofa`),
	sense(['funny', 'warm'], ['comedy'], `I had an argument with my family; we had a row; I fell
		out with my best friend`),
	sense(['cosy', 'warm'], ['comedy', 'romance', 'family'], `it’s pouring outside; snowed in; a
		slow Sunday in pyjamas; a cold winter evening at home`),
	sense(['exciting', 'witty'], [], `surprise me; I can’t decide; I have no idea what to pick; I
		don’t know`)
]
