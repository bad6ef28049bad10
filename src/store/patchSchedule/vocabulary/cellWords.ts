import type { PresetColour } from '../../model/cableColours';
import type { PatchStatus } from '../../model/records';

export const MARKER_WORDS = {
  /** Stand for an empty cell in any column. */
  noValue: `n/a none nil null empty blank vide aucun néant s/o leer keine entfällt k.A. vuoto vuota
    nessuno n/d vacío vacía ninguno 无 空 なし 無し 無`,
  /** Stand for an empty cell where a connection is expected; in a comment they are kept. */
  noConnection: `free spare unused open available vacant unpatched unassigned not-used not-in-use
    not-patched not-connected not-assigned not-wired not-terminated unterminated disconnected n/c no
    x tbd tbc unknown libre disponible non-utilisé non-utilisée inutilisé inutilisée non-brassé
    non-brassée non-connecté non-connectée non-câblé non-câblée non-raccordé non-raccordée frei
    unbelegt nicht-belegt nicht-gepatcht ungepatcht unbenutzt ungenutzt nicht-benutzt nicht-genutzt
    nicht-verwendet nicht-angeschlossen nicht-verbunden nicht-aufgelegt reserve libero libera
    disponibile non-usato non-usata non-utilizzato non-utilizzata non-collegato non-collegata
    non-connesso non-connessa riserva sin-uso sin-usar sin-asignar sin-conectar no-usado no-usada
    no-utilizado no-utilizada no-conectado no-conectada reserva 空闲 空置 未用 未使用 未接 未连接 未跳线
    备用 预留 空き 未接続 未配線 予備`,
} as const;

export const TOTAL_ROW_PATTERN =
  /^(?:(?:sub|grand )?total[es]?|summe|gesamt|insgesamt)(?![a-z])|^[a-z ]*\bports\b[a-z :]*$|^(?:合计|总计|小计|合計|小計)/;

export const COLOUR_WORDS: Record<PresetColour, string> = {
  blue: 'blue bleu bleue blau blu azzurro azul 蓝 蓝色 青 青色 ブルー',
  yellow: 'yellow yel ylw jaune gelb giallo gialla amarillo amarilla 黄 黄色 イエロー',
  green: 'green grn vert verte grün gruen verde 绿 绿色 緑 緑色 グリーン',
  red: 'red rouge rot rosso rossa rojo roja 红 红色 赤 赤色 レッド',
  orange: 'orange org arancione arancio naranja 橙 橙色 オレンジ',
  grey: 'grey gray gry gris grise grau grigio grigia 灰 灰色 グレー',
  white: 'white wht blanc blanche weiß bianco bianca blanco blanca 白 白色 ホワイト',
  black: 'black blk noir noire schwarz nero nera negro negra 黑 黑色 黒 黒色 ブラック',
  violet: 'violet purple violette violett lila viola violeta morado 紫 紫色 パープル',
  aqua: 'aqua cyan turquoise türkis acqua acquamarina turchese turquesa aguamarina 水蓝 水蓝色 水绿色 水色 アクア',
  pink: 'pink rose rosa rosado 粉 粉色 粉红 粉红色 桃 桃色 ピンク',
  brown: 'brown brn marron brun braun marrone café 棕 棕色 茶 茶色 ブラウン',
};

export const STATUS_WORDS: Record<PatchStatus, string> = {
  installed: `installed connected patched installé connecté brassé installiert verbunden gepatcht
    installato collegato connesso instalado conectado 已安装 已连接 已跳线 設置済み 接続済み 接続済`,
  planned: `planned proposed future to-install prévu planifié geplant pianificato pianificata
    previsto planificado planeado 计划 计划中 已规划 规划中 計画中 計画 予定`,
  plannedRemoval: `decommissioning planned-removal to-be-removed to-remove à-retirer à-déposer
    zu-entfernen rückbau da-rimuovere por-retirar a-retirar 待拆除 撤去予定`,
};

/** Statuses, and answers under a header such as "Patched?", that deny a row's patch cable. */
export const ABSENT_CABLE_WORDS = `n no false unpatched not-patched disconnected removed decommissioned
  non non-brassé non-brassée débrassé retiré déposé nein nicht-gepatcht ungepatcht entfernt
  non-permutato scollegato rimosso sin-parchear desconectado retirado 否 未跳线 已拆除 撤去済み 撤去済`;

/** Words that start a remark on a struck-through value, and so are not its replacement. */
export const REMOVAL_REMARK_WORDS = `removed decommissioned disconnected unpatched moved gone dead
  faulty abandoned old retiré déposé débrassé déplacé supprimé entfernt abgebaut stillgelegt defekt
  umgezogen rimosso dismesso scollegato spostato guasto retirado eliminado desconectado movido
  已拆除 拆除 废弃 撤去 撤去済み 撤去済 移設 廃止`;

export const LENGTH_UNIT_WORDS = {
  m: 'm mt mtr metre metres meter meters metro metri metros 米 メートル',
  cm: 'cm centimetre centimetres centimeter centimeters zentimeter 厘米 センチ',
  mm: 'mm millimetre millimetres millimeter millimeters 毫米',
  km: 'km kilometre kilometres kilometer kilometers',
  ft: 'ft foot feet pied pieds fuß piedi pies 英尺 フィート',
  in: 'in inch inches pouces zoll pollici pulgadas 英寸 インチ',
} as const;

/** Words before a number that mean "port", as in `Port 07`. */
export const PORT_WORDS = `port ports prt pt p porta porte puerto boca anschluss pos no nr front rear
  front-port rear-port 端口 ポート`;

/** Words that may name a part of a panel in a port name, as in `Slot 2 Port 7`. */
export const MODULE_WORDS = `slot module modul modulo cassette kassette tray card row data voice
  fibre fiber faser fibra strand core pair splice`;

/** Spellings of interface types. Each list is one type: `GigabitEthernet0/1` is `Gi0/1`. */
export const INTERFACE_TYPE_WORDS = {
  fa: 'fa fe fastethernet',
  gi: 'gi g ge gig gige gigabitethernet',
  tw: 'tw twogigabitethernet',
  te: 'te ten tengig tengige tengigabitethernet xge xgigabitethernet',
  twe: 'twe twentyfivegige',
  fo: 'fo fortygige fortygigabitethernet',
  hu: 'hu hundredgige',
  eth: 'eth e et ether ethernet',
} as const;

// The patterns below match text that has passed through `foldAccents`.

export const INTERFACE_NAME_PATTERN =
  /^(?:(?:[a-z-]*ethernet|[a-z]*gige?|fa|fe|gi|\d*x?ge|te|ten|twe?|hu|xe|et|eth|ether|en[ops]|vmnic|nic|lan|wan|q?sfp\+?|mgmt|uplink)[ -]?\d+(?:[/:.]\d+)*|(?:g|fo)\d+(?:\/\d+)+|\d{1,2}\/[01]\/\d{1,2})$/;

/** The ports of a switch that have a name and no number. */
export const UNNUMBERED_PORT_PATTERN =
  /^(?:mgmt|management|uplink|console|oob|wan|lan|dmz|poe|q?sfp\+?)$/;

export const PANEL_NAME_PATTERN =
  /(?:^|[^a-z])(?:[cf]?pp[a-z]?|pf|odf|fdp|fdu|liu|fobot|pnl)(?![a-z])|patch|pann?el|panneau|bandeau|tiroir|spleissbox|permutatore|bandeja|配线架|パネル|成端箱/;

export const SWITCH_NAME_PATTERN =
  /(?:^|[^a-z])(?:[a-z]?sw[a-z]?|rtr|fw|hub|leaf|spine)(?![a-z])|sw-?\d|switch|router|firewall|commutat|conmutador|交换机|路由器|スイッチ|ルータ|ハブ/;

export const CABLE_TYPE_PATTERN =
  /^(?:cat\W{0,2}[3-8][ae]?|om[1-5]|os[12]|(?:[usf]+\/)?[usf]tp|[sm]mf)(?:$| \D)/;

export const FIBRE_PATTERN =
  /(?:^|[^a-z])(?:om[1-5]|os[12]|[sm]mf?|fo|lwl|odf|fdp|fdu|fpp|liu|fobot|lc|mpo|mtp)(?![a-z])|fib(?:er|r[ae])|faser|optique|ottic|optic|(?:single|multi|mono)[ -]?mod|\/125|spleiss|光/;

/** Connectors, cables and panels in which one rear port serves several front ports. */
export const MULTI_POSITION_PATTERN = /(?<![a-z])(?:mpo|mtp)|rj-?21|[ck]assett|wdm|mux/;

export const PORT_KIND_PATTERNS = {
  rear: /^(?:dcim\W+)?(?:rear|back(?![a-z])|arriere|hinten|ruckseite|retro|posterior|traser|背面|后)/,
  front: /^(?:dcim\W+)?(?:front|avant|vorne|vorderseite|anterior|前)/,
  equipment: /^(?:dcim\W+|circuits\W+)?(?:interface|console|power|circuit)/,
} as const;

/** What a spreadsheet makes of `3-6` or `1/2`. */
export const DATE_PATTERN =
  /^(?:(?:19|20)\d\d-[01]\d-[0-3]\d(?: [\d:]+)?|\d{1,2}[-. ]+(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|mrz|mai|okt|dez|janv|fevr|mars|avr|juin|juil|aout|sept|gen|mag|giu|lug|ago|set|ott|dic|ene|abr)\.?|\d{1,2}月\d{1,2}日)$/;

/** Further spellings of dates, matched as typed. As an outlet's name, each could be intended. */
export const PORT_DATE_PATTERN =
  /^(?:\d{1,2}([./])\d{1,2}\1(?:19|20)\d\d|(?:19|20)\d\d\/\d{1,2}\/\d{1,2}|(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[- ]\d{1,2})$/;
