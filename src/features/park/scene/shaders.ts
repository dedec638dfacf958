// No shader samples a texture or needs a render target: expo-gl lacks multisampled renderbuffers
// and most `pixelStorei` parameters.
const SHARED_DECLARATIONS = /* glsl */ `
  const vec3 SUN_DIRECTION = normalize(vec3(-0.5, 0.8, 0.45));
  varying vec3 vPosition;
  varying vec3 vNormal;
  varying vec4 vSurface; // The color in rgb, the emission in a.
`;

export const SURFACE_VERTEX_SHADER = /* glsl */ `
  ${SHARED_DECLARATIONS}
  attribute vec4 surface;

  void main() {
    vec3 world = (modelMatrix * vec4(position, 1.0)).xyz;
    #ifdef ABOVE_GROUND
      // The ground writes no depth, so it cannot hide the buried half of a rock.
      world.y = max(world.y, 0.0);
    #endif
    vPosition = world;
    vNormal = mat3(modelMatrix) * normal;
    vSurface = surface;
    #ifdef REFLECTION
      world.y = -world.y;
    #endif
    #ifdef SHADOW
      world += vec3(0.6, -1.0, 0.1) * world.y;
    #endif
    gl_Position = projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

const LIGHTING_FUNCTIONS = /* glsl */ `
  uniform vec3 directLight, ambientLight, zenithColor, midSkyColor, horizonColor, sunColor;
  uniform vec3 waterColor;
  uniform vec3 lampPositions[LAMP_COUNT];
  uniform float glowIntensity;

  vec3 getFaceNormal() {
    vec3 normal = normalize(cross(dFdx(vPosition), dFdy(vPosition)));
    #ifdef REFLECTION
      normal = -normal;
    #endif
    return normal;
  }

  vec3 getSunlight(vec3 normal) {
    return mix(ambientLight, directLight, smoothstep(-0.45, 0.85, dot(normal, SUN_DIRECTION)));
  }

  vec3 getLamplight(vec3 normal) {
    if (glowIntensity == 0.0) return vec3(0.0);
    float intensity = 0.0;
    for (int index = 0; index < LAMP_COUNT; index++) {
      vec3 offset = lampPositions[index] - vPosition;
      float range = length(offset);
      float falloff = max(1.0 - range / 3.4, 0.0);
      intensity += falloff * falloff * (0.6 + 0.4 * dot(normal, offset) / range);
    }
    return vec3(1.3, 0.62, -0.12) * (1.0 - exp(-1.9 * intensity));
  }

  vec3 shadeSurface(vec3 normal, vec3 light) {
    vec3 litColor = vSurface.rgb * min(light + getLamplight(normal), 1.2);
    vec3 glowColor = vSurface.rgb + vec3(0.3, 0.42, 0.22) * vSurface.a * vSurface.a;
    return mix(litColor, glowColor, min(2.0 * vSurface.a, 1.0) * glowIntensity);
  }

  vec3 getSkyColor(float height) {
    vec3 lowColor = mix(horizonColor, midSkyColor, smoothstep(0.2, 3.2, height));
    return mix(lowColor, zenithColor, smoothstep(2.4, 6.4, height));
  }
`;

function buildFragmentShader(body: string): string {
  return `${SHARED_DECLARATIONS}${LIGHTING_FUNCTIONS} void main() {${body}}`;
}

export const FRAGMENT_SHADERS = {
  sky: buildFragmentShader(/* glsl */ `
    float sunDistance = distance(vPosition.xy, vec2(-2.4, 3.5));
    float halo = 0.35 * (1.0 - smoothstep(0.4, 2.2, sunDistance));
    float disc = 1.0 - smoothstep(0.78, 0.81, sunDistance);
    gl_FragColor = vec4(mix(getSkyColor(vPosition.y), sunColor, max(disc, halo * halo * 2.4)), 1.0);
  `),
  distant: buildFragmentShader(/* glsl */ `
    vec3 color = vSurface.rgb * (getSunlight(getFaceNormal()) + horizonColor * (0.12 + 0.1 * glowIntensity));
    float haze = 1.0 - 0.9 * smoothstep(-1.4, 2.4 - 1.6 * glowIntensity, vPosition.y);
    gl_FragColor = vec4(mix(color, getSkyColor(vPosition.y), haze), 1.0);
  `),
  reflection: buildFragmentShader(/* glsl */ `
    vec3 normal = getFaceNormal();
    vec3 color = shadeSurface(normal, getSunlight(normal));
    vec3 water = waterColor * directLight;
    gl_FragColor = vec4(water + (1.0 - water) * color * 0.45, 1.0);
  `),
  ground: buildFragmentShader(/* glsl */ `
    gl_FragColor = vec4(shadeSurface(vec3(0.0, 1.0, 0.0), directLight), 1.0);
  `),
  shadow: buildFragmentShader(/* glsl */ `
    // With a not-equal depth test, one constant depth darkens overlapping shadows only once.
    gl_FragDepth = 0.999;
    gl_FragColor = vec4(0.04, 0.2, 0.3, 0.2);
  `),
  scenery: buildFragmentShader(/* glsl */ `
    vec3 normal = getFaceNormal();
    gl_FragColor = vec4(shadeSurface(normal, getSunlight(normal)), 1.0);
  `),
  character: buildFragmentShader(/* glsl */ `
    vec3 normal = normalize(vNormal);
    float exposure = smoothstep(0.0, 0.3, dot(normal, normalize(vec3(-0.5, 0.65, 0.6))));
    vec3 light = mix(ambientLight + 0.04, directLight + 0.1 * glowIntensity, exposure);
    vec3 fillLight = vec3(0.47, 0.37, 0.1) * glowIntensity + 0.3 * getLamplight(normal);
    gl_FragColor = vec4(vSurface.rgb * (light + fillLight), 1.0);
  `),
};

export const PARTICLE_VERTEX_SHADER = /* glsl */ `
  uniform float timeSeconds;
  attribute vec3 tint;
  attribute vec2 extent; // The radius in x, the drift in y.
  varying vec2 vCorner;
  varying vec3 vTint;

  void main() {
    float phase = dot(position, vec3(12.9, 78.2, 37.7));
    vec3 world = position + extent.y * sin(timeSeconds * vec3(0.5, 0.7, 0.4) + phase * vec3(1, 2, 3));
    vec2 corner = uv;
    #ifdef FALLING
      // The particle falls from its position to the ground, and shrinks to nothing at both ends.
      float progress = fract(timeSeconds * 0.1 + phase);
      world.xy = vec2(world.x + progress, position.y * (1.0 - progress));
      float angle = timeSeconds + phase;
      corner = mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * (uv * vec2(1.0, 0.6));
      corner *= min(1.0, 12.0 * progress * (1.0 - progress));
    #endif
    vCorner = uv;
    vTint = tint;
    gl_Position = projectionMatrix * (viewMatrix * vec4(world, 1.0) + vec4(corner * extent.x, 0.0, 0.0));
  }
`;

export const PARTICLE_FRAGMENT_SHADER = /* glsl */ `
  varying vec2 vCorner;
  varying vec3 vTint;

  void main() {
    float falloff = max(1.0 - length(vCorner), 0.0);
    #ifdef FALLING
      gl_FragColor = vec4(vTint, smoothstep(0.0, 0.2, falloff));
    #else
      gl_FragColor = vec4(vTint, 1.6 * falloff * falloff);
    #endif
  }
`;
