import { splitWords } from '@/domain/text/splitWords';

const STEM_LIST = `
  abeam able about above absence accept access accommodate accord accordance accordingly account accuracy
  across action activate active activity actual add addition additional address adhere adjacent adjust
  advance adverse advice advise advisory aerial aerobatic aerodrome aeronautical aeroplane affect after
  again against agency agent agree ahead aid aim air airborne aircraft aircrew airfield airline airplane
  airport airshow airside airspace airway alert alight align all allocate allow along already also alternate
  alternative altimeter altitude always ambulance amend among amount an and anemometer angle animal annex
  announce annual another antenna anti any appear applicable apply approach appropriate approval approve
  approximate apron arc are area arm army around arrange arrest arrival arrive article artillery as ascent
  ash asphalt asset assign assist associate assure at attention authorise authority authorize auto automate
  automatic autopilot auxiliary available average aviation avoid await aware awareness away axis azimuth
  back backtrack backup bad balloon ban bank banner bar barricade barrier base basic basis bat bay be beacon
  beam bear because become been before begin behalf behind being below best between beyond bird black blast
  block blue board boat body book boom border both bound boundary box brake break bridge brief broadcast
  broken buffer build bulletin burn business but by cabin cable calibrate call callsign can cancel cannot
  capability capable capacity captive car card cargo carrier carry case category cause caution cease ceiling
  ceilometer center centerline central centre centreline certain certificate certify change channel chapter
  characteristic charge chart charter check checklist checkpoint chimney chosen circle circuit circular city
  civil civilian class clean clear clearance click climb clockwise close closure cloud club coast code
  coincident cold color colour column combat come command commence commercial commission common community
  company compass competent complete compliant comply component compulsory concern concrete condition
  conduct cone confirm conflict conical connect connector consider consist constant constraint construct
  consult contact contain content contingency continue continuous control coordinate copter corner correct
  correspond corridor could country county couple course cover coverage crack crane crash crawler create
  crew criteria critical cross cruise current custom cut daily damage danger dangerous data dataset date day
  daylight daytime deactivate debris declare decommission decrease deem deer defence defense define degrade
  degree delay delete delivery demolition depart departure depend dependent depict deploy depth descend
  descent describe designate designator destination detail detect deviate device dew diagram diameter
  different dig digital dimension direct direction disc discontinue dispersal displace display disregard
  distance district diverse diversion divert do dock document does domestic done down downgrade downwind
  drainage drill drive drone drop dry dual due duplicate duration during duty each early earth east
  eastbound eastern edge editorial effect effective eight either electric electrical electronic elevation
  email emergency enable end energy engage engine english enroute ensure enter entire entry environmental
  equal equip erase erect error escort especially establish estimate even event every exact exceed except
  exclude exclusive execute exempt exercise exist exit expect experience expire explosive extend extension
  extent external extra extreme face facilitate facility fade fail failure fall false far farm fast fax
  federal feet fence ferry few field fight fighter file final find fire firefighter firefighting firework
  first fit five fix flag flare flash flight float flock flood floor flow fly foam fog follow foot for
  forbidden force forecast foreign forest form formation forward found four free freight frequency frequent
  friction from front fuel full fully funnel further gap gas gate gear geese general geographic get give
  given glide glidepath glider glideslope go good government grade gradient grant graphic grass gravel great
  green groove gross ground group guard guidance guide gun had half hand handle hang hangar hard has have
  hazard hazardous head health heavy height held helicopter helideck helipad heliport here high highway hill
  hoist hold hole holiday home hook horizontal hospital hot hour house hover how however humanitarian
  hydrant ice icing ident identifier identify if illuminate immediate impact implement in inadequate inbound
  inch incident include incorporate incorrect increase index indicate indicator industrial inform
  infrastructure infringe initial inner inoperative insert inside inspect install instead instruct
  instrument intend intense intensity intercept interest interfere intermediate intermittent internal
  international internet interrupt interval into introduce involve irregular is island issue it item its jam
  jet jib join jump junction just keep key kind kite knot know known label lack lake lamp land lane large
  laser last late lateral lattice launch law layer lead lease least leave left leg legal length less letter
  level licence license life lift light like limit line link list lit little live load local localiser
  localizer locate locator long loop loss lost low machine machinery made magnetic mail main maintain major
  make man manage mandatory maneuver manned manoeuvre manual many map mark marshal marshaller mass mast
  material maximum may mean measure medical medium meet men mention message meteorological meter method
  metre mid middle midfield midpoint might migrate migratory mile military minima minimum ministry minor
  minus minute miss missile mission mix mobile mode model moderate modify monitor month moor more morning
  most mountain move mow multi multiple municipal must name narrow national natural nature navaid naval
  navigate navigational navy near nearby necessary need neither net network new next night nil nine no noise
  non none nor normal north northbound northeast northern northwest nose not note notice notify now number
  object obscure observe obstacle obstruct obtain occupy occur ocean oceanic odd of off office officer
  official offset offshore oil old on once one ongoing only onto open operate operational operator opposite
  or orange order origin original other otherwise our out outage outbound outer outlet outside over overall
  overflight overfly overhead overlap overlay overnight overrun own oxygen pad page paint panel parachute
  paraglide paragraph parallel paramotor park part partial participate particular pass passenger past patch
  patchy path pattern pave pavement pay pending penetrate per percent perform perimeter period periodic
  peripheral permanent permission permit person personnel phase phone pile pilot pipeline place plan plane
  plant planview plate platform please plus point pole police poor port portion pose position possible post
  potential pothole pound power practice pre precision prepare presence present pressure prevent previous
  primary print prior priority private procedural procedure proceed process profile program progress
  prohibit project propeller proper property protect provide provision proximity public publish purpose
  pursuant push pushback put pylon pyrotechnic quantity quarry quick quiet radar radial radio radius rain
  raise ramp range rapid rate reach read ready real reason receive recommend record red reduce refer
  reference refuel regard regardless region regional register regular relate release relevant relocate
  remain remainder remark remote removal remove repair replace report request require rescue reserve respect
  respective respond response responsible rest restrict result resume return reverse review revise rig right
  risk river road rocket roll roof room rose rotary rotate rotor rough round route routine row rubber rule
  run runup runway safe safety said same sand satellite save say scale schedule school scope sea seaplane
  search searchlight season seasonal seat second secondary section sectional sector secure security see seed
  segment segregate select self send sensor sent separate sequence series serve service serviceable set
  seven several severe shall share shear sheet shift ship short shortage should shoulder show shown side
  sidestep sight sign signage signal significant simple simultaneous since single site situate six size ski
  sky slippery slope slot slow slush small smoke snow so sod soft solar some soon sound source south
  southbound southeast southern southwest space span special specific specify speed spoof sport spot squawk
  stack stadium staff stage stand standard standby start state static station status stay steel step
  stepdown still stop stopbar stopway straight strength strict strike strip strobe structure student subject
  submit such sufficient suitable summer summit sunrise sunset supervisor supplement supplementary supply
  support surface surveillance survey suspend swarm sweep swept switch system table tactical tail take taken
  takeoff tall tank tanker target taxi taxilane taxiway team technical telephone temperature temporary ten
  term terminal terminate terrain territory test tether text than that the their them then thence there
  therefore these they third this those threat three threshold through throughout thrust till time to
  together ton tone top total touch touchdown tow toward tower town track traffic train transfer transient
  transit transition transmissometer transmit transponder transport traverse tree trench trial trigger truck
  true turbine turbulence turf turn two type ultralight unable unauthorized unavailable uncontrolled under
  uneven unit unknown unless unlighted unlimited unlit unmanned unmarked unmonitored unpaved unreliable
  unrestricted unsafe unserviceable until unusable unusual up update upgrade upon upper urgent usable usage
  use usual utility utilize vacate valid validity value variable variation various vary vector vehicle
  verify version vertical very vessel via vicinity view visibility visible vision visit visual voice
  volcanic volcano volume wait waiver walk wall warn was wash watch water way waypoint we weapon weather web
  website week weekday weekend weight well were west westbound western wet what wheel when whenever where
  whether which whichever while whilst white who whole wholly wide width wildlife will winch wind windcone
  windfarm windmill window windpark windshear windsock windturbine wing wingspan winter wire wish with
  withdraw withdrawal withdrawn within without word work would write written yard year yellow yes yet you
  your zero zone
`;

/** Uninflected English words that are common in notices, in capitals. */
export const ENGLISH_STEMS: ReadonlySet<string> = new Set(splitWords(STEM_LIST.toUpperCase()));
