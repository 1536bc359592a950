// Meshes are in world coordinates. Light is applied to sRGB values, so a fully lit finish matches its swatch.

const VARYINGS = /* glsl */ `
  varying vec3 vPosition;
  varying vec3 vNormal;
  varying vec3 vTint;
  varying vec4 vEdgeDistances;
`;

const SKY_GRADIENT = /* glsl */ `
  uniform vec3 zenith;
  uniform vec3 horizon;
  uniform vec3 haze;

  // The ground fades out short of the true horizon, so the sky starts below it.
  vec3 getSkyColor(vec3 direction) {
    vec3 sky = mix(horizon, zenith, 1.0 - exp(-4.5 * max(direction.y + 0.1, 0.0)));
    return mix(haze, sky, smoothstep(-0.2, -0.08, direction.y));
  }
`;

export const MESH_VERTEX_SHADER = /* glsl */ `
  #include <common>
  #include <shadowmap_pars_vertex>
  attribute vec3 tint;
  attribute vec4 edgeDistances;
  ${VARYINGS}

  void main() {
    vPosition = position;
    vNormal = normal;
    vTint = tint;
    vEdgeDistances = edgeDistances;
    vec4 worldPosition = vec4(position, 1.0);
    vec3 transformedNormal = normalMatrix * normal;
    gl_Position = projectionMatrix * viewMatrix * worldPosition;
    #include <shadowmap_vertex>
  }
`;

export const OPAQUE_FRAGMENT_SHADER = /* glsl */ `
  #include <common>
  #include <lights_pars_begin>
  #include <shadowmap_pars_fragment>
  #include <shadowmask_pars_fragment>
  uniform sampler2D pattern;
  uniform vec2 patternSize;
  uniform vec3 topLight;
  uniform vec3 sideLight;
  uniform vec3 bottomLight;
  uniform vec3 sunLight;
  uniform vec3 sunDirection;
  uniform vec2 center;
  uniform float horizonRadius;
  ${VARYINGS}
  ${SKY_GRADIENT}

  // Metres along the face, which keeps every pattern at true scale on walls at any angle.
  vec2 getFacePosition(vec3 normal) {
    return abs(normal.y) > 0.5 ? vPosition.xz : vec2(dot(vPosition.xz, vec2(normal.z, -normal.x)), -vPosition.y);
  }

  vec3 getCornerShade() {
    vec4 distances = max(vEdgeDistances, 0.0);
    vec4 openness = 1.0 - 0.13 * exp(-1.5 * distances) - 0.07 * exp(-8.0 * distances);
    float occlusion = 1.0 - openness.x * openness.y * openness.z * openness.w;
    return 1.0 - occlusion * vec3(0.88, 0.97, 1.06);
  }

  void main() {
    vec3 normal = normalize(vNormal);
    vec3 albedo = vTint * texture2D(pattern, getFacePosition(normal) / patternSize).rgb;

    vec3 ambient = mix(sideLight, normal.y > 0.0 ? topLight : bottomLight, abs(normal.y));
    // The fill light is off the sun's axis, so that the four walls of a room differ.
    float fill = dot(normal.xz, 0.05 * sunDirection.xz + 0.03 * vec2(sunDirection.z, -sunDirection.x));
    float sun = smoothstep(0.0, 0.85, dot(normal, sunDirection)) * getShadowMask();
    vec3 color = albedo * (ambient * (1.0 + fill) * getCornerShade() + sunLight * sun);

    float hazeRatio = smoothstep(0.33, 1.0, distance(vPosition.xz, center) / horizonRadius);
    gl_FragColor = vec4(mix(color, getSkyColor(normalize(vPosition - cameraPosition)), hazeRatio), 1.0);
  }
`;

export const REFLECTIVE_GLASS_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 glassShade;
  uniform vec3 glassHighlight;
  ${VARYINGS}

  void main() {
    vec3 reflection = reflect(normalize(vPosition - cameraPosition), vNormal);
    float phase = dot(vPosition, vec3(0.9, 1.5, 0.9)) + 5.0 * (reflection.x + reflection.z);
    float sheen = 0.5 + 0.3 * sin(phase) + 0.12 * sin(3.1 * phase);
    gl_FragColor = vec4(mix(glassShade, glassHighlight, sheen), 0.85);
  }
`;

export const CLEAR_GLASS_FRAGMENT_SHADER = /* glsl */ `
  ${VARYINGS}

  void main() {
    float grazing = 1.0 - abs(dot(normalize(vPosition - cameraPosition), normalize(vNormal)));
    // Nearby glass is looked through; distant glass must still read as a panel.
    float presence = 0.1 + 0.22 * smoothstep(4.0, 16.0, distance(vPosition, cameraPosition));
    gl_FragColor = vec4(vTint, presence + 0.3 * grazing);
  }
`;

export const CONTACT_SHADOW_FRAGMENT_SHADER = /* glsl */ `
  ${VARYINGS}

  void main() {
    float nearness = clamp(1.0 - vEdgeDistances.x, 0.0, 1.0);
    gl_FragColor = vec4(0.13, 0.09, 0.06, vTint.r * nearness * nearness * (0.6 + 0.4 * nearness * nearness));
  }
`;

export const OUTLINE_FRAGMENT_SHADER = /* glsl */ `
  ${VARYINGS}

  void main() {
    gl_FragColor = vec4(vTint, 1.0);
  }
`;

/** Stretches a 2 × 2 plane over the screen, at the far plane. */
export const SKY_VERTEX_SHADER = /* glsl */ `
  varying vec3 vDirection;

  void main() {
    vec3 viewDirection = vec3(position.x / projectionMatrix[0][0], position.y / projectionMatrix[1][1], -1.0);
    vDirection = viewDirection * mat3(viewMatrix);
    gl_Position = vec4(position.xy, 1.0, 1.0);
  }
`;

export const SKY_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 cloud;
  varying vec3 vDirection;
  ${SKY_GRADIENT}

  float getCloudCover(vec3 direction) {
    vec3 point = direction * vec3(6.0, 34.0, 6.0);
    point += 0.7 * sin(1.7 * point.zxy) + 0.25 * sin(4.3 * point.yzx);
    float density = sin(point.x) * sin(point.y) + 0.6 * sin(point.z + 0.5 * point.y);
    return smoothstep(0.1, 1.5, density) * smoothstep(-0.08, 0.03, direction.y);
  }

  void main() {
    vec3 direction = normalize(vDirection);
    gl_FragColor = vec4(mix(getSkyColor(direction), cloud, 0.55 * getCloudCover(direction)), 1.0);
  }
`;
